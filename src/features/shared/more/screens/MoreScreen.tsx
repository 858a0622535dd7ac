import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  ControlRow,
  LabeledButton,
  ListGroup,
  ListRow,
  Screen,
  ScreenScroll,
  TabHeader,
} from '@/components';
import { useSavedArticleCount } from '@/features/faithful/news';

import { PictureCards } from '../components/PictureCards';

export function MoreScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const savedCount = useSavedArticleCount();

  return (
    <Screen>
      <TabHeader title={t('common.more.title')} />
      <ScreenScroll>
        <PictureCards />
        <ListGroup>
          <ListRow
            icon="drop"
            title={t('common.more.sacraments')}
            onPress={() => navigate('Sacraments')}
          />
          <ListRow
            icon="hands-praying"
            title={t('common.more.confession')}
            onPress={() => navigate('Confession')}
          />
          <ListRow
            icon="book-open"
            title={t('common.more.explanations')}
            onPress={() => navigate('Explanations')}
          />
          <ListRow
            icon="calendar-dots"
            title={t('common.more.calendar')}
            onPress={() => navigate('LiturgicalCalendar')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow icon="flag" title={t('common.more.events')} onPress={() => navigate('Events')} />
          <ListRow
            icon="users"
            title={t('common.more.clergy')}
            onPress={() => navigate('ClergyDirectory')}
          />
          <ListRow
            icon="star"
            title={t('common.more.saved')}
            trailing={savedCount > 0 && <AppText color="textSecondary">{savedCount}</AppText>}
            onPress={() => navigate('SavedArticles')}
          />
        </ListGroup>
        <ControlRow>
          <LabeledButton
            variant="surface"
            icon="gear"
            label={t('common.more.settings')}
            onPress={() => navigate('Settings')}
          />
          <LabeledButton
            variant="navy"
            icon="lock-key"
            isIconFilled
            label={t('common.more.clergyPanel')}
            onPress={() => navigate('Clergy')}
          />
        </ControlRow>
      </ScreenScroll>
    </Screen>
  );
}
