import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable, AppText, StatusLabel, SurfaceCard } from '@/components';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { formatRelativeDate } from '@/i18n/format';
import { radius, sizes, spacing } from '@/theme';
import { toWarsawTime } from '@/utils/warsawTime';

import type { ArticleSummary } from '../types';
import { ArticleCover } from './ArticleCover';

export function ArticleCard({
  article,
  trailing,
}: {
  article: ArticleSummary;
  trailing?: ReactNode;
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isLargeText, isCompact } = useLayout();
  const hasThumbnail = trailing ? !isCompact : !isLargeText;
  const date = formatRelativeDate(toWarsawTime(article.publishedAt).date, useToday());

  return (
    <SurfaceCard style={[styles.card, !isLargeText && styles.row]}>
      <AppPressable
        onPress={() => navigate('Article', { articleId: article.id })}
        style={[styles.row, styles.summary]}
      >
        {hasThumbnail && (
          <View style={[styles.thumbnail, trailing ? styles.narrowThumbnail : null]}>
            <ArticleCover article={article} layout="thumbnail" />
          </View>
        )}
        <View style={styles.text}>
          {article.important && <StatusLabel tone="gold" label={t('news.important')} />}
          <AppText variant="caption" color="textSecondary">
            <AppText variant="badge" color="textAccent">
              {t(`news.categories.${article.category}`)}
            </AppText>
            {` · ${date}`}
          </AppText>
          <AppText variant="cardTitle">{article.title}</AppText>
        </View>
      </AppPressable>
      {trailing}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1, flexShrink: 1, gap: 10 },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    overflow: 'hidden',
    borderRadius: radius.md,
  },
  narrowThumbnail: { width: 64, height: 64 },
  text: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
});
