import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { QueryState } from '@/components';
import { getErrorStatus } from '@/services/api/errors';
import { getArticle, type Article } from '@/services/api/generated';
import { createPublicQuery } from '@/services/api/publicQuery';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { readSavedArticle, updateSavedArticle } from '../saved/savedFiles';
import { getFavorite, useIsSaved } from '../saved/savedStore';
import { findListedArticle } from './useArticlesQuery';

function useSavedCopyQuery(articleId: number, serverCopy: Article | undefined) {
  const { files } = useDeviceServices();
  const isSaved = useIsSaved(articleId);

  useEffect(() => {
    if (serverCopy && getFavorite(serverCopy.id)) {
      updateSavedArticle(files, serverCopy).catch(console.warn);
    }
  }, [files, serverCopy]);

  return useQuery({
    queryKey: ['saved-article', articleId],
    queryFn: async () => {
      const data = await readSavedArticle(files, articleId);
      const favorite = getFavorite(articleId);
      return data && favorite ? { data, dataUpdatedAt: favorite.savedAt } : null;
    },
    enabled: isSaved,
    gcTime: 0,
  });
}

/** Prefers the server's copy, then a listed one, then the saved one, which outlives withdrawal. */
export function useArticleQuery(articleId: number): QueryState<Article> & { isWithdrawn: boolean } {
  const queryClient = useQueryClient();
  const query = useQuery(
    createPublicQuery(['articles', 'detail', articleId], (options) =>
      getArticle(articleId, options),
    ),
  );
  const savedQuery = useSavedCopyQuery(articleId, query.data);
  const isWithdrawn = getErrorStatus(query.error) === 404;
  const publicCopy = query.data ? query : findListedArticle(queryClient, articleId);
  const copy = isWithdrawn ? savedQuery.data : (publicCopy ?? savedQuery.data);

  return {
    data: copy?.data,
    dataUpdatedAt: copy?.dataUpdatedAt ?? 0,
    error: query.error,
    isFetching: query.isFetching || savedQuery.isFetching,
    refetch: query.refetch,
    isWithdrawn,
  };
}
