/** Configures Trix: Polish labels, pasting from Word, and image uploads. Loads after forms.js. */
const TRIX_LABELS = {
  attachFiles: 'Dodaj zdjęcie',
  bold: 'Pogrubienie',
  bullets: 'Lista punktowana',
  captionPlaceholder: 'Dodaj podpis…',
  code: 'Kod',
  heading1: 'Śródtytuł',
  indent: 'Zwiększ wcięcie',
  italic: 'Kursywa',
  link: 'Wstaw link',
  numbers: 'Lista numerowana',
  outdent: 'Zmniejsz wcięcie',
  quote: 'Cytat',
  redo: 'Ponów',
  remove: 'Usuń',
  strike: 'Przekreślenie',
  undo: 'Cofnij',
  unlink: 'Usuń link',
  url: 'Adres strony',
  urlPlaceholder: 'Wklej adres strony…',
};
const MEDIA_URL_PREFIX = '/media/';
const ORDERED_LIST_MARKER = /^\s*\w+[.)]/;

const parseHtml = (html) => new DOMParser().parseFromString(html, 'text/html');

function showStatus(editor, message) {
  document.getElementById(`${editor.id}-status`).textContent = message;
}

function renameElement(element, tagName) {
  const replacement = element.ownerDocument.createElement(tagName);
  replacement.append(...element.childNodes);
  element.replaceWith(replacement);
  return replacement;
}

/** Word copies a list item as a paragraph that starts with its bullet or number. */
function convertWordListItem(paragraph) {
  const marker = paragraph.querySelector('[style*="mso-list:Ignore" i]');
  const tagName = ORDERED_LIST_MARKER.test(marker?.textContent ?? '') ? 'OL' : 'UL';
  marker?.remove();
  if (paragraph.previousElementSibling?.tagName !== tagName) {
    paragraph.before(paragraph.ownerDocument.createElement(tagName));
  }
  paragraph.previousElementSibling.append(renameElement(paragraph, 'li'));
}

function convertPastedHtml(editor, html) {
  const { body } = parseHtml(html);
  body.querySelectorAll('p[style*="mso-list"]').forEach(convertWordListItem);
  body.querySelectorAll('h1, h3, h4, h5, h6').forEach((heading) => renameElement(heading, 'h2'));
  for (const image of body.querySelectorAll(`img:not([src^="${MEDIA_URL_PREFIX}"])`)) {
    image.remove();
    showStatus(editor, 'Wklejono tekst bez zdjęć. Dodaj je przyciskiem ze spinaczem.');
  }
  return body.innerHTML;
}

/** The server strips Trix's attributes, without which a caption would become ordinary text. */
function restoreAttachments(html) {
  const { body } = parseHtml(html);
  for (const figure of body.querySelectorAll('figure:has(img):not([data-trix-attachment])')) {
    const url = figure.querySelector('img').getAttribute('src');
    const caption = figure.querySelector('figcaption')?.textContent.trim();
    figure.dataset.trixAttachment = JSON.stringify({ contentType: 'image', url });
    figure.dataset.trixAttributes = JSON.stringify({ caption });
  }
  return body.innerHTML;
}

async function uploadImage(editor, file) {
  const body = new FormData();
  body.append('file', file);
  const headers = { 'X-CSRFToken': editor.closest('form').elements.csrftoken.value };
  try {
    const response = await fetch(editor.dataset.uploadUrl, { method: 'POST', headers, body });
    return await response.json();
  } catch {
    return { message: 'Nie udało się wysłać zdjęcia. Sprawdź połączenie i wielkość pliku.' };
  }
}

document.addEventListener('trix-before-initialize', ({ target: editor }) => {
  const { attachments, blockAttributes, lang } = Trix.config;
  Object.assign(lang, TRIX_LABELS);
  Object.assign(blockAttributes.default, { tagName: 'p', breakOnReturn: true });
  blockAttributes.heading1.tagName = 'h2';
  attachments.preview = { caption: { name: false, size: false } };
  const input = document.getElementById(editor.getAttribute('input'));
  input.value = restoreAttachments(input.value);
});

document.addEventListener('trix-initialize', ({ target: editor }) => {
  editor.addEventListener('trix-change', () => markUnsaved(editor));
  editor.closest('form').addEventListener('submit', (event) => {
    const attachments = editor.editor.getDocument().getAttachments();
    if (attachments.some((attachment) => attachment.isPending())) {
      event.preventDefault();
      showStatus(editor, 'Zdjęcie jeszcze się wysyła. Zapisz ponownie za chwilę.');
    }
  });
});

document.addEventListener('trix-before-paste', ({ target: editor, paste }) => {
  if (paste.html) paste.html = convertPastedHtml(editor, paste.html);
});

document.addEventListener('trix-attachment-add', async ({ target: editor, attachment }) => {
  if (!attachment.file) return;
  const { url, message = '' } = await uploadImage(editor, attachment.file);
  showStatus(editor, message);
  if (url) attachment.setAttributes({ url });
  else attachment.remove();
});
