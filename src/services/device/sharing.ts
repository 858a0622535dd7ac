import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharingService {
  sharePdf(uri: string, title: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export const sharingService: SharingService = {
  sharePdf: (uri, title) =>
    shareAsync(uri, { dialogTitle: title, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
