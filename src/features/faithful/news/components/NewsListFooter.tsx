import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, LabeledButton, useIsStale } from '@/components';
import { spacing } from '@/theme';

import type { useArticlesQuery } from '../hooks/useArticlesQuery';

export function NewsListFooter({ query }: { query: ReturnType<typeof useArticlesQuery> }) {
  const { t } = useTranslation();
  const isStale = useIsStale(query);

  return (
    <View style={styles.footer}>
      {isStale && (
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {t('news.offlineFooter')}
        </AppText>
      )}
      {query.hasNextPage && (
        <LabeledButton
          variant="outlined"
          label={t('news.showOlder')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md, paddingBottom: spacing.md } });
