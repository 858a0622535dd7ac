/** Plain text that can be copied, printed or saved as a PDF. */
export interface TextDocument {
  title: string;
  subtitle?: string;
  sections: { heading?: string; text: string }[];
}

const PRINT_STYLE = `
  @page { size: A4; margin: 20mm; }
  body { font: 14pt/1.5 Georgia, 'Noto Serif', serif; color: #000; }
  h1 { font-size: 22pt; line-height: 1.2; margin: 0 0 4pt; }
  h2 { font-size: 12pt; letter-spacing: 0.06em; text-transform: uppercase; margin: 20pt 0 0; break-after: avoid; }
  p { white-space: pre-wrap; overflow-wrap: break-word; margin: 8pt 0 0; }`;

function renderElement(tag: string, text: string | undefined): string {
  if (!text) return '';
  const escapedText = text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
  return `<${tag}>${escapedText.replace(/\r\n?/g, '\n')}</${tag}>`;
}

export function renderDocumentHtml({ title, subtitle, sections }: TextDocument): string {
  return [
    '<!DOCTYPE html><html lang="pl"><head><meta charset="utf-8">',
    renderElement('title', title),
    `<style>${PRINT_STYLE}</style></head><body>`,
    renderElement('h1', title),
    renderElement('em', subtitle),
    ...sections.map(({ heading, text }) => renderElement('h2', heading) + renderElement('p', text)),
    '</body></html>',
  ].join('');
}

export function renderDocumentText({ title, subtitle, sections }: TextDocument): string {
  const blocks = [[title, subtitle], ...sections.map(({ heading, text }) => [heading, text])];
  return blocks.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
