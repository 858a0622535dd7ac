import { printAsync, printToFileAsync } from 'expo-print';

// In points. `margins` applies on iOS; Android takes the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 56, right: 56, bottom: 56, left: 56 } };
const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export interface PrintService {
  /** Opens the system print dialog. A cancelled dialog resolves. */
  printHtml(html: string): Promise<void>;
  /** Returns the URI of a temporary A4 PDF. */
  createPdf(html: string): Promise<string>;
}

export const printService: PrintService = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_PAGE });
    } catch (error) {
      if ((error as { code?: string }).code !== IOS_CANCELLATION_CODE) throw error;
    }
  },
  createPdf: async (html) => (await printToFileAsync({ html, ...A4_PAGE })).uri,
};
