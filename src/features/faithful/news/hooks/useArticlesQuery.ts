import { useInfiniteQuery, type QueryClient } from '@tanstack/react-query';

import {
  listArticles,
  type Article,
  type ArticleCategory,
  type ArticlePage,
} from '@/services/api/generated';
import { createPagedPublicQuery, isCachedPages } from '@/services/api/pagedQuery';
import { PUBLIC_QUERY_KEY } from '@/services/api/publicQuery';

const LIST_KEY = ['articles', 'list'] as const;

export function useArticlesQuery(category: ArticleCategory | null) {
  return useInfiniteQuery(
    createPagedPublicQuery([...LIST_KEY, category], (cursor, options) =>
      listArticles({ category, cursor }, options),
    ),
  );
}

/** List pages carry whole articles, so a listed article opens at once and offline. */
export function findListedArticle(
  queryClient: QueryClient,
  articleId: number,
): { data: Article; dataUpdatedAt: number } | undefined {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: [PUBLIC_QUERY_KEY, ...LIST_KEY] });
  for (const { state } of queries) {
    if (!isCachedPages<ArticlePage>(state.data)) continue;
    const data = state.data.pages
      .flatMap((page) => page.body.items)
      .find(({ id }) => id === articleId);
    if (data) return { data, dataUpdatedAt: state.dataUpdatedAt };
  }
  return undefined;
}
