import '@expo/metro-runtime';

import { createAdapters } from '../src/platform/create-adapters';
import { start } from '../src/start';
import { findDevApiUrl } from './api-url';

start(createAdapters({ apiUrl: findDevApiUrl() }));
