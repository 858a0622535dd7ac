import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { apiMock } from '@test/apiMock';
import { createFakeServices } from '@test/fakes/services';
import { renderScreen } from '@test/renderScreen';

import { NotificationSettings, usePushTokenSync } from './index';
import { useSubscriptionStore } from './subscription';

function SettingsWithTokenSync() {
  usePushTokenSync();
  return <NotificationSettings />;
}

async function renderSettings(permission = 'requestable') {
  const services = createFakeServices();
  services.notifications.getPermission.mockResolvedValue(permission);
  await renderScreen(SettingsWithTokenSync, { services });
  return services.notifications;
}

const getSwitch = (name) => screen.getByRole('switch', { name });
const listRequests = () => apiMock.history.post.map(({ data }) => JSON.parse(data));

async function resumeApp() {
  await act(() => focusManager.setFocused(false));
  await act(() => focusManager.setFocused(true));
}

beforeEach(() => apiMock.onPost('/push/subscribe').reply(204));

test('nothing is requested before the user opts in', async () => {
  const notifications = await renderSettings();

  expect(notifications.requestPermission).not.toHaveBeenCalled();
  expect(notifications.getToken).not.toHaveBeenCalled();
});

test('two quick changes both reach the server', async () => {
  await renderSettings();

  await fireEvent.press(getSwitch('Events'));
  await fireEvent.press(getSwitch('News'));

  await waitFor(() =>
    expect(listRequests().at(-1)).toEqual({
      token: 'token-1',
      topics: ['events', 'news'],
      platform: Platform.OS,
    }),
  );
});

test('turning off the last topic deletes the token', async () => {
  useSubscriptionStore.setState({ topics: ['news'], token: 'token-1' });
  await renderSettings('granted');

  await fireEvent.press(getSwitch('News'));

  await waitFor(() => expect(listRequests()).toMatchObject([{ token: 'token-1', topics: [] }]));
});

test('a failed call reverts the switch and shows an error', async () => {
  apiMock.onPost('/push/subscribe').reply(500);
  await renderSettings();

  await fireEvent.press(getSwitch('Events'));

  expect(await screen.findByText('Could not change notifications. Try again.')).toBeOnTheScreen();
  await waitFor(() => expect(getSwitch('Events')).not.toBeChecked());
});

test('refusing the prompt disables the switches', async () => {
  (await renderSettings()).requestPermission.mockResolvedValue('requestable');

  await fireEvent.press(getSwitch('Events'));
  await screen.findByText('Notifications are turned off');

  expect(screen.getAllByRole('switch', { disabled: true, checked: false })).toHaveLength(3);
});

test('blocked permission links to the system settings', async () => {
  const notifications = await renderSettings('blocked');

  await fireEvent.press(await screen.findByRole('button', { name: 'Open system settings' }));

  expect(notifications.openSettings).toHaveBeenCalledTimes(1);
});

test('permission is checked again on return to the app', async () => {
  const notifications = await renderSettings('blocked');
  await screen.findByText('Notifications are turned off');

  notifications.getPermission.mockResolvedValue('granted');
  await resumeApp();

  await waitFor(() => expect(getSwitch('Events')).toBeEnabled());
});

test('a rotated token replaces the registered one', async () => {
  useSubscriptionStore.setState({ topics: ['news'], token: 'token-1' });
  const notifications = await renderSettings('granted');

  await act(() => notifications.addTokenListener.mock.lastCall[0]('token-2'));

  await waitFor(() =>
    expect(listRequests()).toMatchObject([
      { token: 'token-2', topics: ['news'] },
      { token: 'token-1', topics: [] },
    ]),
  );
});

test('a failed token registration is retried on resume', async () => {
  apiMock.onPost('/push/subscribe').networkError();
  useSubscriptionStore.setState({ topics: ['news'], token: 'token-0' });
  await renderSettings('granted');
  await waitFor(() => expect(listRequests()).toHaveLength(1));

  apiMock.onPost('/push/subscribe').reply(204);
  await resumeApp();

  await waitFor(() => expect(useSubscriptionStore.getState().token).toBe('token-1'));
});

test('a topic restored from a backup is off until this phone grants permission', async () => {
  useSubscriptionStore.setState({ topics: ['news'], token: 'token-0' });

  await renderSettings('requestable');

  await waitFor(() => expect(getSwitch('News')).not.toBeChecked());
});
