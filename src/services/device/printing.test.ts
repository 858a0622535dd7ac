import { printAsync, printToFileAsync } from 'expo-print';

import { printService } from './printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const A4_DOCUMENT = expect.objectContaining({ html: '<p>Tekst</p>', width: 595, height: 842 });

test('prints on A4', async () => {
  await printService.printHtml('<p>Tekst</p>');

  expect(printAsync).toHaveBeenCalledWith(A4_DOCUMENT);
});

test('a cancelled iOS dialog resolves', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printService.printHtml('')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(printService.printHtml('')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test('createPdf returns the URI of an A4 file', async () => {
  printToFileAsync.mockResolvedValueOnce({ uri: 'file:///Print/1.pdf' });

  expect(await printService.createPdf('<p>Tekst</p>')).toBe('file:///Print/1.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(A4_DOCUMENT);
});
