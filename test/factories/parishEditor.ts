import { apiMock } from '../apiMock';
import { createProfile, createTemplate, setSession } from './clergyPanel';
import { createParish } from './parishes';

export function createDayTime(overrides) {
  return {
    time: '18:00',
    kind: 'mass',
    churchId: null,
    endTime: null,
    note: null,
    isStreamed: false,
    ...overrides,
  };
}

export function createDayHours(overrides) {
  return {
    date: '2027-02-10',
    feastName: 'Środa Popielcowa',
    hasOverride: false,
    properLiturgy: null,
    times: [createDayTime()],
    ...overrides,
  };
}

/** Signs in a priest who may edit parish 1, and answers the editor's reads. */
export function mockEditorApi({ announcements = [], intentions = [], days = [] } = {}) {
  setSession();
  apiMock.onGet('/me').reply(200, createProfile({ canEditParish: true }));
  apiMock
    .onGet('/parishes/1/editable-content')
    .reply(200, { parish: createParish(), announcements, intentions, days });
  apiMock.onGet('/announcement-template').reply(({ params: { date } }) => [
    200,
    {
      ...createTemplate(date),
      publishedBody: announcements.find((item) => item.weekOf === date)?.body ?? null,
    },
  ]);
  for (const day of days) apiMock.onGet(`/parishes/1/hours/${day.date}`).reply(200, day);
}

export function listPutBodies() {
  return apiMock.history.put.map(({ data }) => JSON.parse(data));
}

export function listDeleteBodies() {
  return apiMock.history.delete.map(({ data }) => JSON.parse(data));
}
