import Constants from 'expo-constants';

const LOCAL_PORT = 4000;

/** In development the server runs on the machine that serves the bundle. */
const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const API_URL: string = process.env.EXPO_PUBLIC_API_URL || `http://${devHost}:${LOCAL_PORT}`;
