import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharingService } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a PDF is shared with its Android and iOS type', async () => {
  await sharingService.sharePdf('file:///celebret.pdf', 'Celebret');

  expect(shareAsync).toHaveBeenCalledWith('file:///celebret.pdf', {
    dialogTitle: 'Celebret',
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('a failure to share a PDF reaches the caller', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share is in progress.'));

  await expect(sharingService.sharePdf('file:///a.pdf', 'A')).rejects.toThrow('in progress');
});

test('a dismissed text share resolves', async () => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'dismissedAction' });

  await expect(sharingService.shareText('Tekst')).resolves.toBeUndefined();
  expect(Share.share).toHaveBeenCalledWith({ message: 'Tekst' });
});
