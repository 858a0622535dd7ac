import { Platform } from 'react-native';

import { subscribeToPush } from '@/services/api/generated';
import type { NotificationService } from '@/services/device/notifications';
import { createPersistedStore } from '@/services/settings/createPersistedStore';

/** The topics and the token that the server has confirmed. */
interface SubscriptionState {
  topics: string[];
  token: string | null;
}

export const useSubscriptionStore = createPersistedStore<SubscriptionState>(
  { name: 'notifications', version: 1 },
  () => ({ topics: [], token: null }),
);

/** Each request replaces all topics, so the mutations below share a scope and run in turn. */
export const SUBSCRIPTION_SCOPE = { id: 'push-subscription' };

async function sendSubscription(token: string, topics: string[]): Promise<void> {
  await subscribeToPush({ token, topics, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
}

async function replaceSubscription(token: string, topics: string[]): Promise<void> {
  const previousToken = useSubscriptionStore.getState().token;
  await sendSubscription(token, topics);
  useSubscriptionStore.setState({ topics, token: topics.length > 0 ? token : null });
  if (previousToken && previousToken !== token) {
    // On failure, the server deletes the old token when the push service reports it unregistered.
    await sendSubscription(previousToken, []).catch(() => undefined);
  }
}

export async function setTopicEnabled(
  notifications: NotificationService,
  topic: string,
  isEnabled: boolean,
): Promise<void> {
  const { topics, token } = useSubscriptionStore.getState();
  const otherTopics = topics.filter((name) => name !== topic);
  await replaceSubscription(
    token ?? (await notifications.getToken()),
    isEnabled ? [...otherTopics, topic] : otherTopics,
  );
}

/** Moves the topics to `currentToken`. An unchanged token costs no request. */
export async function registerRotatedToken(currentToken: string): Promise<void> {
  const { topics, token } = useSubscriptionStore.getState();
  if (token !== null && token !== currentToken) await replaceSubscription(currentToken, topics);
}

export function getParishTopic(parishId: number): string {
  return `parish:${parishId}`;
}

export function isParishTopic(topic: string): boolean {
  return topic.startsWith('parish:');
}

/** Points the parish topic at `parishId`, if the user follows one. */
export async function moveParishTopic(parishId: number): Promise<void> {
  const { topics, token } = useSubscriptionStore.getState();
  const movedTopics = topics.map((topic) =>
    isParishTopic(topic) ? getParishTopic(parishId) : topic,
  );
  if (token !== null) await replaceSubscription(token, movedTopics);
}
