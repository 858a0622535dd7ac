import AxiosMockAdapter from 'axios-mock-adapter';

import { setApiUrl } from '@/services/api/apiUrl';
import { apiClient } from '@/services/api/client';

setApiUrl('https://api.test');

/** Answers the app's requests in memory. A route without a handler gets 404. */
export const apiMock = new AxiosMockAdapter(apiClient);

export function createList(items) {
  return { items, updatedAt: '2027-02-03T07:15:00Z' };
}
