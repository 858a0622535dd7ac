/** Queries that mirror the stored files. */
export const STORED_DAY_KEY = 'stored-day';
/** Queries that compare stored days with the server. Invalidate it when the liturgy changes. */
export const DAY_REVALIDATION_KEY = 'day-revalidation';
export const DOWNLOAD_SUMMARY_KEY = 'download-summary';
