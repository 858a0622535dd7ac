import { DEFAULT_API_PORT, PREVIEW_PORT_OFFSET } from '../../dev/preview/ports';

// Ten above the development ports, so that tests can run beside `npm run dev`.
export const API_PORT = Number(process.env.DEV_PORT ?? DEFAULT_API_PORT) + 10;
export const PREVIEW_PORT = API_PORT + PREVIEW_PORT_OFFSET;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
