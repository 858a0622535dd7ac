import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setMyParishId } from '@/features/faithful/parishes';
import { apiMock } from '@test/apiMock';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { NotificationSettings, useParishTopicSync } from './index';
import { useSubscriptionStore } from './subscription';

function SettingsWithParishSync() {
  useParishTopicSync();
  return <NotificationSettings />;
}

async function renderSubscription(topics) {
  setMyParishId(1);
  useSubscriptionStore.setState({ topics, token: 'token-1' });
  await renderScreen(SettingsWithParishSync);
}

const listSentTopics = () => apiMock.history.post.map(({ data }) => JSON.parse(data).topics);

beforeEach(() => apiMock.onPost('/push/subscribe').reply(204));

test('the switch subscribes to the chosen parish', async () => {
  await renderSubscription(['news']);

  await fireEvent.press(screen.getByRole('switch', { name: /^My parish/ }));

  await waitFor(() => expect(listSentTopics()).toEqual([['news', 'parish:1']]));
});

test('without a parish, the row opens the picker', async () => {
  const { onNavigate } = await renderScreen(SettingsWithParishSync);

  await pressButton(/^My parish/);

  expect(onNavigate).toHaveBeenCalledWith('ParishCatalogue', { mode: 'pick' });
});

test('the topic follows a change of parish', async () => {
  await renderSubscription(['news', 'parish:1']);

  await act(() => setMyParishId(2));

  await waitFor(() => expect(listSentTopics()).toEqual([['news', 'parish:2']]));
});

test('a change of parish made offline is sent on reconnect', async () => {
  await renderSubscription(['parish:1']);
  await act(() => onlineManager.setOnline(false));
  await act(() => setMyParishId(2));

  await act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(listSentTopics()).toEqual([['parish:2']]));
});

test('a change of parish sends nothing while the topic is off', async () => {
  await renderSubscription(['news']);

  await act(() => setMyParishId(2));

  expect(listSentTopics()).toEqual([]);
});
