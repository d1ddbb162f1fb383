export const LOOPBACK_HOST = "127.0.0.1";
export const FIREBASE_PROJECT_ID = "demo-plumslip";
export const APP_PORT = 8081;
export const FUNCTIONS_PORT = 5001;
export const DEV_SERVER_PORT = 5002;

/** `npm run dev -- --lan ADDRESS` sets this, so that a phone can reach the computer. */
const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;

export const EXTRACTION_URL = `http://${host}:${FUNCTIONS_PORT}/${FIREBASE_PROJECT_ID}/us-central1/extractDocument`;
export const DEV_SERVER_URL = `http://${host}:${DEV_SERVER_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
