import { createAdapters } from './src/platform/create-adapters';
import { readApiUrl } from './src/platform/api-url';
import { start } from './src/start';

start(createAdapters({ apiUrl: readApiUrl() }));
