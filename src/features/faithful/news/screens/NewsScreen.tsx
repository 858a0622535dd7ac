import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips, IconButton, QueryList, Screen, TabHeader } from '@/components';
import { ArticleCategory } from '@/services/api/generated';

import { ArticleCard } from '../components/ArticleCard';
import { FeaturedArticleCard } from '../components/FeaturedArticleCard';
import { NewsListFooter } from '../components/NewsListFooter';
import { NewsSkeleton } from '../components/NewsSkeleton';
import { useArticlesQuery } from '../hooks/useArticlesQuery';

export function NewsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [category, setCategory] = useState<ArticleCategory | null>(null);
  const query = useArticlesQuery(category);
  const canLoadNextPage = query.hasNextPage && !query.isFetching && !query.isError;
  const categoryOptions = [null, ...Object.values(ArticleCategory)].map((value) => ({
    value,
    label: t(`news.categories.${value ?? 'all'}`),
  }));

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.news')}
        trailing={
          <IconButton
            icon="star"
            label={t('common.more.saved')}
            onPress={() => navigate('SavedArticles')}
          />
        }
      />
      <QueryList
        query={query}
        items={query.data}
        getKey={(article) => article.id}
        renderItem={(article, index) =>
          index === 0 ? (
            <FeaturedArticleCard article={article} />
          ) : (
            <ArticleCard article={article} />
          )
        }
        header={
          <FilterChips
            label={t('news.category')}
            options={categoryOptions}
            value={category}
            onChange={setCategory}
          />
        }
        footer={<NewsListFooter query={query} />}
        onEndReached={() => canLoadNextPage && void query.fetchNextPage()}
        skeleton={<NewsSkeleton />}
        empty={{
          icon: 'newspaper',
          title: t('news.empty.title'),
          message: t(category ? 'news.empty.categoryMessage' : 'news.empty.message'),
        }}
      />
    </Screen>
  );
}
