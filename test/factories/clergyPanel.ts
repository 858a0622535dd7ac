import { useSessionStore } from '@/services/session/sessionStore';

import { apiMock } from '../apiMock';
import { createPage } from './news';
import { createClergy } from './parishes';

export const SESSION = { token: 'session-token', clergyId: 7, expiresAt: '2099-01-01T00:00:00Z' };

/** Signs a priest in without the form. */
export function setSession(overrides) {
  useSessionStore.setState({ session: { ...SESSION, ...overrides }, isRestored: true });
}

export function createRetreat(overrides) {
  return {
    id: 1,
    title: 'Rekolekcje',
    description: null,
    place: 'Brzezinka',
    start: '2027-02-22',
    end: '2027-02-25',
    capacity: 20,
    registered: 20,
    myRegistration: 'none',
    waitlistPosition: null,
    isOpen: true,
    ...overrides,
  };
}

export function createContact(overrides) {
  return createClergy({
    id: 2,
    name: 'Łukasz Żak',
    parishName: 'Parafia Trójcy',
    parishTown: 'Zamość',
    phone: '600 100 200',
    email: 'zak@example.org',
    ...overrides,
  });
}

export function createProfile(overrides) {
  return {
    clergyId: 7,
    login: 'm.zawilski',
    name: 'Marek Zawilski',
    parishId: 1,
    canEditParish: false,
    ...overrides,
  };
}

export function createCashPage(items, nextCursor = null) {
  const entries = items.map((item) => ({ ...item, currency: 'PLN' }));
  return { ...createPage(entries, nextCursor), balance: 124050, currency: 'PLN' };
}

export function createTemplate(date) {
  return {
    date,
    title: 'IV Niedziela zwykła',
    subtitle: 'Ogłoszenia',
    body: `Szablon ${date}`,
    publishedBody: null,
  };
}

/** Answers every route of the panel. */
export function mockPanelApi() {
  const publishedAt = '2027-01-04T09:00:00Z';
  const lists = {
    '/certificates': [
      { id: 1, title: 'Celebret', issuedAt: '2027-01-04', fileUrl: '/certificates/1/file' },
    ],
    '/clergy': [createContact()],
    '/formation': [
      { id: 1, kind: 'meeting', title: 'Warsztaty', startsAt: '2027-01-09T09:00:00Z', publishedAt },
      { id: 2, kind: 'meeting', title: 'Skupienie', startsAt: '2027-02-13T09:00:00Z', publishedAt },
      {
        id: 3,
        kind: 'material',
        title: 'Homilia',
        startsAt: null,
        publishedAt,
        fileUrl: '/formation/3/file',
      },
    ].map((item) => ({ description: null, place: null, fileUrl: null, ...item })),
    '/name-days': [
      createContact({ date: '2027-02-03' }),
      createContact({ id: 3, name: 'Paweł Nowak', date: '2027-02-06', phone: null }),
    ],
    '/notices': [{ id: 1, title: 'Konferencja', body: 'Treść', postedAt: publishedAt }],
    '/obligations': [
      { id: 1, title: 'Sprawozdanie', dueDate: '2027-01-31', state: 'overdue' },
      { id: 2, title: 'Wykaz', dueDate: '2027-02-15', state: 'due' },
      { id: 3, title: 'Odpisy', dueDate: '2027-01-10', state: 'done' },
    ].map((item) => ({ description: null, ...item })),
    '/retreats': [createRetreat()],
  };
  for (const [path, items] of Object.entries(lists))
    apiMock.onGet(path).reply(200, createPage(items));
  apiMock.onGet('/me').reply(200, createProfile());
  apiMock
    .onGet('/cash')
    .reply(
      200,
      createCashPage([{ id: 1, date: '2027-02-01', description: 'Prenumerata', amount: -12950 }]),
    );
  apiMock.onGet('/announcement-template').reply(({ params }) => [200, createTemplate(params.date)]);
}
