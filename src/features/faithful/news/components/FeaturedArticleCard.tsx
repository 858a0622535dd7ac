import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, StatusLabel, SurfaceCard } from '@/components';
import { useToday } from '@/hooks/useClock';
import { formatTimestamp } from '@/i18n/format';
import { gradients, spacing } from '@/theme';

import type { ArticleSummary } from '../types';
import { ArticleCover } from './ArticleCover';

const [CLEAR_SCRIM, MIDDLE_SCRIM, DARK_SCRIM] = gradients.imageScrim;

export function FeaturedArticleCard({ article }: { article: ArticleSummary }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const timestamp = formatTimestamp(article.publishedAt, useToday());

  return (
    <SurfaceCard
      isRaised
      onPress={() => navigate('Article', { articleId: article.id })}
      style={styles.card}
    >
      <ArticleCover article={article} layout="featured" />
      <View style={styles.picture}>
        {article.important && <StatusLabel tone="gold" label={t('news.important')} />}
      </View>
      {/* A separate fade keeps a title of any height on the dark part of the scrim. */}
      <LinearGradient colors={[CLEAR_SCRIM, MIDDLE_SCRIM]} style={styles.fade} />
      <LinearGradient colors={[MIDDLE_SCRIM, DARK_SCRIM]} style={styles.text}>
        <AppText variant="caption" color="onBrand">
          {`${t(`news.categories.${article.category}`)} · ${timestamp}`}
        </AppText>
        <AppText variant="title" color="onBrand">
          {article.title}
        </AppText>
      </LinearGradient>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 260, gap: 0, padding: 0, overflow: 'hidden' },
  picture: { flexGrow: 1, minHeight: 96, padding: spacing.cardPadding },
  fade: { height: 64 },
  text: { gap: spacing.xs, paddingHorizontal: spacing.cardPadding, paddingBottom: spacing.md },
});
