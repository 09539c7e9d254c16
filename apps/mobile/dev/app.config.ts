import { createAppConfig } from '../config/app.mts';

export default createAppConfig('../assets');
