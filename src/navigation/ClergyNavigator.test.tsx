import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionLifecycle } from '@/services/session/useSessionLifecycle';
import { apiMock } from '@test/apiMock';
import { setNow } from '@test/clock';
import { mockPanelApi, SESSION, setSession } from '@test/factories/clergyPanel';
import { createFakeServices } from '@test/fakes/services';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { ClergyNavigator } from './ClergyNavigator';

function ClergyArea() {
  useSessionLifecycle();
  return <ClergyNavigator />;
}

function launchApp(storedSession) {
  const services = createFakeServices();
  if (storedSession)
    services.secureStorage.items.set('clergySession', JSON.stringify(storedSession));
  return renderScreen(ClergyArea, { services });
}

async function submitCredentials() {
  await fireEvent.changeText(await screen.findByLabelText('Login'), 'm.zawilski');
  await fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
  await pressButton('Sign in');
}

beforeEach(() => {
  setNow('2027-02-03T15:20:00Z');
  mockPanelApi();
});

test('sign-in opens the panel and stores the session in secure storage', async () => {
  apiMock.onPost('/auth/login').reply(200, SESSION);
  const { services } = await launchApp();

  await submitCredentials();

  expect(await screen.findByText('Marek Zawilski')).toBeOnTheScreen();
  expect(JSON.parse(services.secureStorage.items.get('clergySession'))).toEqual(SESSION);
});

test.each([
  [401, 'Wrong login or password'],
  [429, 'Too many attempts'],
  [503, 'No connection'],
])('a %i from sign-in shows "%s"', async (status, expectedTitle) => {
  apiMock.onPost('/auth/login').reply(status);
  await launchApp();

  await submitCredentials();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('an empty sign-in form sends no request', async () => {
  await launchApp();

  await pressButton('Sign in');

  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

test.each([
  [204, 'Check your e-mail'],
  [409, 'We cannot send a link'],
])('a %i from a password reset shows "%s"', async (status, expectedTitle) => {
  apiMock.onPost('/auth/password-reset', { login: 'm.zawilski' }).reply(status);
  await launchApp();
  await pressButton('I forgot my password');

  await fireEvent.changeText(screen.getByLabelText('Login or e-mail'), 'm.zawilski');
  await pressButton('Send link');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test.each(['Obligations, 2 to do', 'Name days, 1 today'])('a tile reads "%s"', async (name) => {
  await launchApp(SESSION);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('an expired stored session leads to sign-in without a request', async () => {
  await launchApp({ ...SESSION, expiresAt: '2027-02-03T15:00:00Z' });

  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  expect(apiMock.history.get).toHaveLength(0);
});

test('a session that expires on screen returns to sign-in', async () => {
  await launchApp({ ...SESSION, expiresAt: '2027-02-03T15:22:00Z' });
  await screen.findByText('Marek Zawilski');

  await act(() => jest.advanceTimersByTime(180_000));

  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
});

test('a 401 in a tile returns to sign-in', async () => {
  apiMock.onGet('/cash').reply(401);
  await launchApp(SESSION);

  await pressButton('Cash office');

  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
});

test('a late 401 for an earlier token keeps the new session', async () => {
  const response = Promise.withResolvers();
  apiMock.onGet('/cash').reply(() => response.promise);
  const { services } = await launchApp(SESSION);
  await pressButton('Cash office');

  await act(() => setSession({ token: 'new-token' }));
  await act(() => response.resolve([401]));

  await screen.findByRole('button', { name: 'Retry' });
  expect(services.secureStorage.removeItem).not.toHaveBeenCalled();
});

test('without a connection, Retry replaces the loaded balance', async () => {
  await launchApp(SESSION);
  await pressButton('Cash office');
  await screen.findByText('1240.50 zł');

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/zł/)).toBeNull();
});

test('an offline sign-out removes the session, private queries and documents', async () => {
  apiMock.onPost('/auth/logout').networkError();
  const { services, queryClient } = await launchApp(SESSION);
  await pressButton('Certificates');
  await pressButton(/Celebret/);
  await pressButton('Back');
  expect(services.files.contents.size).toBe(1);
  await act(() => onlineManager.setOnline(false));

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await screen.findByLabelText('Password');
  expect([...services.secureStorage.items.keys()]).toEqual(['tokenToRevoke']);
  expect(services.files.contents.size).toBe(0);
  expect(queryClient.getQueryCache().getAll()).toHaveLength(0);
});

test('sign-out revokes the token on the server', async () => {
  await launchApp(SESSION);

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(apiMock.history.post).toMatchObject([
    { url: '/auth/logout', headers: { Authorization: 'Bearer session-token' } },
  ]);
});

test('the token to revoke is stored until the server answers', async () => {
  const response = Promise.withResolvers();
  apiMock.onPost('/auth/logout').reply(() => response.promise);
  const { services } = await launchApp(SESSION);

  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Password');

  expect(services.secureStorage.items.get('tokenToRevoke')).toBe('session-token');
  response.resolve([204]);
  await waitFor(() => expect(services.secureStorage.items.size).toBe(0));
});

describe('after an offline sign-out', () => {
  let view;

  beforeEach(async () => {
    apiMock.onPost('/auth/logout').networkError();
    view = await launchApp(SESSION);
    await pressButton('Sign out');
    await act(() => onlineManager.setOnline(false));
    await pressButton('Yes, sign out');
    await screen.findByLabelText('Password');
    apiMock.resetHistory();
  });

  test.each([204, 401])('reconnecting sends the token, and a %i deletes it', async (status) => {
    apiMock.onPost('/auth/logout').reply(status);

    await act(() => onlineManager.setOnline(true));

    await waitFor(() => expect(view.services.secureStorage.items.size).toBe(0));
    expect(apiMock.history.post[0].headers.Authorization).toBe('Bearer session-token');
  });

  test('a relaunch stays signed out, and keeps the token after a failed attempt', async () => {
    await view.unmount();
    onlineManager.setOnline(true);

    await renderScreen(ClergyArea, { services: view.services });

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    expect(apiMock.history.post).toHaveLength(1);
    expect(view.services.secureStorage.items.get('tokenToRevoke')).toBe('session-token');
  });
});

test('browsing all nine tiles writes nothing to the phone', async () => {
  const expectedTextByTile = {
    Formation: 'Skupienie',
    Obligations: 'Overdue',
    Certificates: 'Celebret',
    Retreats: 'Taken: 20 of 20',
    'Cash office': 'Prenumerata',
    'Notice board': 'Konferencja',
    'Announcement helper': 'Szablon 2027-02-07',
    'Address book': '600 100 200',
    'Name days': 'Paweł Nowak',
  };
  const { services } = await launchApp(SESSION);

  for (const [tile, expectedText] of Object.entries(expectedTextByTile)) {
    await pressButton(new RegExp(`^${tile}`));
    await screen.findByText(expectedText);
    await pressButton('Back');
  }

  expect(services.files.contents.size).toBe(0);
  expect(services.secureStorage.setItem).not.toHaveBeenCalled();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
