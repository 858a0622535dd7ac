import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, ScreenHeader, StatusBarScrim } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { Article } from '@/services/api/generated';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { starArticle, unstarArticle } from '../saved/savedActions';
import { useIsSaved } from '../saved/savedStore';
import { ArticleCover } from './ArticleCover';

const ASPECT_RATIO = 1.3;
const MAX_HEIGHT = 360;

export function ArticleHero({ article }: { article: Article }) {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const { top } = useSafeAreaInsets();
  const height = Math.min(useLayout().width / ASPECT_RATIO, MAX_HEIGHT);
  const isSaved = useIsSaved(article.id);

  return (
    <View style={[styles.hero, { height, paddingTop: top }]}>
      <ArticleCover article={article} layout="hero" />
      {article.imageUrl ? <StatusBarScrim /> : null}
      <ScreenHeader
        trailing={
          <IconButton
            icon="star"
            variant={isSaved ? 'gold' : 'surface'}
            isFilled={isSaved}
            label={t(isSaved ? 'news.saved.remove' : 'news.saved.add')}
            onPress={() => (isSaved ? unstarArticle(article.id) : void starArticle(files, article))}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { overflow: 'hidden' },
});
