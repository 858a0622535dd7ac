/** The development processes listen on three consecutive ports, starting with the API's. */
export const DEFAULT_API_PORT = 8080;
export const METRO_PORT_OFFSET = 1;
export const PREVIEW_PORT_OFFSET = 2;
