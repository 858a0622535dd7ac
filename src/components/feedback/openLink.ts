import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import { showErrorToast } from './toast';

const ALLOWED_SCHEMES = /^(https?|mailto|tel):/i;

function reportFailure(): void {
  showErrorToast(i18n.t('common.linkFailed'));
}

/** Opens an http, https, mailto or tel URL. Any other scheme, or a failure, shows a toast. */
export function openLink(url: string): void {
  if (ALLOWED_SCHEMES.test(url)) openURL(url).catch(reportFailure);
  else reportFailure();
}

export function callPhone(phone: string): void {
  openLink(`tel:${phone.replace(/[^\d+]/g, '')}`);
}

export function composeEmail(email: string): void {
  openLink(`mailto:${encodeURIComponent(email).replace('%40', '@')}`);
}

/** Opens the phone's maps app at coordinates, or at an address when there are none. */
export function openDirections(destination: { lat: number; lng: number } | string): void {
  const query =
    typeof destination === 'string'
      ? encodeURIComponent(destination)
      : `${destination.lat},${destination.lng}`;
  const url =
    Platform.OS === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?daddr=${query}`;
  openURL(url).catch(reportFailure);
}
