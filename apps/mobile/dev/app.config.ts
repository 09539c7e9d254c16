import { createAppConfig } from '../config/app.mts';

// Only Health Connect's link to the privacy page uses this. The app finds its server as it starts.
process.env.EXPO_PUBLIC_API_URL ??= 'http://localhost:3000';

export default createAppConfig('../assets');
