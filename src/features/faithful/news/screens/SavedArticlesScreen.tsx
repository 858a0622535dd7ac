import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  IconButton,
  Screen,
  ScreenHeader,
  ScreenScroll,
  StateView,
  useBottomInset,
} from '@/components';
import { spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';

import { ArticleCard } from '../components/ArticleCard';
import { unstarArticle } from '../saved/savedActions';
import { useSavedStore } from '../saved/savedStore';

export function SavedArticlesScreen({ navigation }: RootScreenProps<'SavedArticles'>) {
  const { t } = useTranslation();
  const favorites = useSavedStore((state) => state.favorites);
  const paddingBottom = useBottomInset() + spacing.sm;

  return (
    <Screen>
      <ScreenHeader title={t('common.more.saved')} />
      {favorites.length > 0 ? (
        <FlatList
          data={favorites}
          keyExtractor={(favorite) => String(favorite.articleId)}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <ArticleCard
                article={item.summary}
                trailing={
                  <IconButton
                    icon="star"
                    variant="gold"
                    isFilled
                    label={t('news.saved.remove')}
                    onPress={() => unstarArticle(item.articleId)}
                  />
                }
              />
            </View>
          )}
          contentContainerStyle={{ paddingBottom }}
        />
      ) : (
        <ScreenScroll>
          <StateView
            icon="star"
            title={t('news.saved.emptyTitle')}
            message={t('news.saved.emptyMessage')}
            action={{
              label: t('news.saved.openNews'),
              icon: 'newspaper',
              onPress: () => navigation.popTo('Tabs', { screen: 'News' }),
            }}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.screenPadding, paddingVertical: spacing.cardGap / 2 },
});
