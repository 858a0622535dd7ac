import type { PrintService } from '@/services/device/printing';

const FRAME_ID = 'print-frame';

export const browserPrintService: PrintService = {
  async printHtml(html) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      srcdoc: html,
      hidden: true,
    });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  // A page cannot render a PDF, so the preview shares the HTML that a phone would convert.
  createPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};
