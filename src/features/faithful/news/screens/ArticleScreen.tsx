import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CachedBanner,
  HeroScreen,
  HeroSkeleton,
  MessageBanner,
  QueryView,
  Screen,
  ScreenHeader,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { createStyles, radius, spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';

import { ArticleHeading } from '../components/ArticleHeading';
import { ArticleHero } from '../components/ArticleHero';
import { ShareArticleButton } from '../components/ShareArticleButton';
import { useArticleQuery } from '../hooks/useArticleQuery';
import { ArticleBody } from '../html/ArticleBody';

const SHEET_PADDING = 20;

export function ArticleScreen({ route }: RootScreenProps<'Article'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const bodyWidth = useLayout().width - left - right - 2 * SHEET_PADDING;
  const query = useArticleQuery(route.params.articleId);
  const article = query.data;

  if (!article) {
    return (
      <Screen>
        <ScreenHeader title={t('news.article')} />
        <QueryView query={query} skeleton={<HeroSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <HeroScreen key={article.id} hero={<ArticleHero article={article} />} onRefresh={query.refetch}>
      <View style={styles.sheet}>
        {query.isWithdrawn ? (
          <MessageBanner
            tone="info"
            title={t('news.withdrawn.title')}
            message={t('news.withdrawn.message')}
          />
        ) : (
          <CachedBanner query={query} />
        )}
        <ArticleHeading article={article} />
        <ArticleBody articleId={article.id} html={article.body} width={bodyWidth} />
        <ShareArticleButton article={article} />
      </View>
    </HeroScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    gap: spacing.lg,
    marginHorizontal: -spacing.screenPadding,
    paddingHorizontal: SHEET_PADDING,
    paddingVertical: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
