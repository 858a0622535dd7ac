import { screen } from '@testing-library/react-native';

import { apiMock, createList } from '@test/apiMock';
import { createRetreat, setSession } from '@test/factories/clergyPanel';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { RetreatsScreen } from './RetreatsScreen';

function mockRetreat(overrides) {
  apiMock.onGet('/retreats').reply(200, createList([createRetreat(overrides)]));
}

beforeEach(() => setSession());

test('Register shows the waitlist position that the server returns', async () => {
  mockRetreat();
  apiMock
    .onPost('/retreats/1/register')
    .reply(200, createRetreat({ myRegistration: 'waitlist', waitlistPosition: 3 }));
  await renderScreen(RetreatsScreen);

  await pressButton('Register: Rekolekcje');

  expect(await screen.findByText(/You are number 3/)).toBeOnTheScreen();
});

test('a registration whose response was lost shows after the refetch', async () => {
  mockRetreat();
  apiMock.onPost('/retreats/1/register').timeout();
  await renderScreen(RetreatsScreen);
  await screen.findByText('Rekolekcje');
  mockRetreat({ myRegistration: 'registered' });

  await pressButton('Register: Rekolekcje');

  expect(await screen.findByText('Registered')).toBeOnTheScreen();
});

test('Cancel sends nothing without confirmation', async () => {
  mockRetreat({ myRegistration: 'registered' });
  await renderScreen(RetreatsScreen);

  await pressButton('Cancel: Rekolekcje');
  await pressButton('Keep registration');

  expect(apiMock.history.post).toHaveLength(0);
});

test('a confirmed Cancel frees the seat', async () => {
  mockRetreat({ myRegistration: 'registered' });
  apiMock.onPost('/retreats/1/cancel').reply(200, createRetreat({ registered: 19 }));
  await renderScreen(RetreatsScreen);

  await pressButton('Cancel: Rekolekcje');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('Taken: 19 of 20')).toBeOnTheScreen();
});

test.each([
  [{ registered: 20 }, 1],
  [{ registered: 19 }, 0],
  [{ myRegistration: 'registered' }, 0],
  [{ isOpen: false }, 0],
])('a retreat of 20 seats with %j has %d waitlist notices', async (overrides, expectedCount) => {
  mockRetreat(overrides);
  await renderScreen(RetreatsScreen);
  await screen.findByText('Rekolekcje');

  expect(screen.queryAllByText(/^No seats are left/)).toHaveLength(expectedCount);
});
