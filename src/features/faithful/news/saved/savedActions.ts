import { showErrorToast, showToast } from '@/components';
import { i18n } from '@/i18n';
import type { Article } from '@/services/api/generated';
import type { FileService } from '@/services/device/files';

import { saveArticle } from './savedFiles';
import { getFavorite, putFavorite, removeFavorite } from './savedStore';

export async function starArticle(files: FileService, article: Article): Promise<void> {
  try {
    await saveArticle(files, article);
    showToast(i18n.t('news.saved.added'), {
      label: i18n.t('common.undo'),
      onPress: () => removeFavorite(article.id),
    });
  } catch {
    showErrorToast(i18n.t('news.saved.failed'));
  }
}

export function unstarArticle(articleId: number): void {
  const favorite = getFavorite(articleId);
  if (!favorite) return;
  removeFavorite(articleId);
  showToast(i18n.t('news.saved.removed'), {
    label: i18n.t('common.undo'),
    onPress: () => putFavorite(favorite),
  });
}
