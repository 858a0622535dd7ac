import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, StatusLabel } from '@/components';
import { formatDate } from '@/i18n/format';
import type { Article } from '@/services/api/generated';
import { createStyles, radius, spacing } from '@/theme';
import { toWarsawTime } from '@/utils/warsawTime';

export function ArticleHeading({ article }: { article: Article }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = formatDate(toWarsawTime(article.publishedAt).date, 'full');

  return (
    <View style={styles.heading}>
      <View style={styles.metadata}>
        {article.important && <StatusLabel tone="gold" label={t('news.important')} />}
        <AppText variant="caption" color="textSecondary" style={styles.category}>
          {`${t(`news.categories.${article.category}`)} · ${date}`}
        </AppText>
      </View>
      <AppText role="heading" variant="headline">
        {article.title}
      </AppText>
      {article.lead ? (
        <AppText variant="quote" color="textSecondary">
          {article.lead}
        </AppText>
      ) : null}
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { gap: 10 },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  category: { flexShrink: 1 },
  rule: {
    width: 48,
    height: 3,
    marginTop: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
