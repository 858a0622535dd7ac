import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useMyParishId } from '@/features/faithful/parishes';

import { getParishTopic, isParishTopic, useSubscriptionStore } from '../subscription';
import { TopicSwitch } from './TopicSwitch';

export function ParishTopicSwitch() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const parishId = useMyParishId();
  // It names the previous parish until a change of parish reaches the server.
  const subscribedTopic = useSubscriptionStore(({ topics }) => topics.find(isParishTopic));
  const title = t('parishEditor.topic.title');

  if (parishId === undefined)
    return (
      <ListRow
        icon="church"
        title={title}
        subtitle={t('parishEditor.topic.noParish')}
        onPress={() => navigate('ParishCatalogue', { mode: 'pick' })}
      />
    );
  return (
    <TopicSwitch
      topic={subscribedTopic ?? getParishTopic(parishId)}
      icon="church"
      title={title}
      subtitle={t('parishEditor.topic.hint')}
    />
  );
}
