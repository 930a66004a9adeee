export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const SMTP_PORT = API_PORT + 1;
/** Set E2E_APP_PORT=8081 to test the preview of `npm run dev` instead of an export. */
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? API_PORT + 2);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
