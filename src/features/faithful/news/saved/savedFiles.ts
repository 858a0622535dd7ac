import { resolveApiUrl } from '@/services/api/apiUrl';
import type { Article } from '@/services/api/generated';
import type { FileService } from '@/services/device/files';
import { readJson, writeJson } from '@/services/storage/jsonFiles';
import { hashText } from '@/utils/text';

import { findBlocks, parseHtml } from '../html/parseHtml';
import { getFavorite, putFavorite, useSavedStore } from './savedStore';

const SAVED_DIRECTORY = 'saved-articles';

function getArticlePath(articleId: number): string {
  return `${SAVED_DIRECTORY}/${articleId}.json`;
}

export function getImagePath(articleId: number, imageUrl: string): string {
  return `${SAVED_DIRECTORY}/${articleId}.${hashText(imageUrl).toString(36)}.image`;
}

function listImageUrls({ imageUrl, body }: Article): string[] {
  const bodyUrls = findBlocks(parseHtml(body), 'img').flatMap(
    (image) => image.attributes.src ?? [],
  );
  return imageUrl ? [imageUrl, ...bodyUrls] : bodyUrls;
}

async function downloadMissingImages(files: FileService, article: Article): Promise<void> {
  const downloads = [...new Set(listImageUrls(article))].map(async (url) => {
    const path = getImagePath(article.id, url);
    if (!(await files.getUri(path))) await files.downloadFile(resolveApiUrl(url), path);
  });
  // A failed image is tried again when the article is next opened.
  await Promise.allSettled(downloads);
}

function putArticleFavorite(article: Article, savedAt: number): void {
  const { id, category, title, imageUrl, publishedAt, important } = article;
  putFavorite({
    articleId: id,
    savedAt,
    summary: { id, category, title, imageUrl, publishedAt, important },
  });
}

async function writeArticle(files: FileService, article: Article): Promise<void> {
  await writeJson(files, getArticlePath(article.id), article);
  void downloadMissingImages(files, article);
}

export async function saveArticle(files: FileService, article: Article): Promise<void> {
  await writeArticle(files, article);
  putArticleFavorite(article, Date.now());
}

/** Applies the editors' corrections to a saved copy. */
export async function updateSavedArticle(files: FileService, article: Article): Promise<void> {
  await writeArticle(files, article);
  const favorite = getFavorite(article.id);
  if (favorite) putArticleFavorite(article, favorite.savedAt);
}

export function readSavedArticle(files: FileService, articleId: number): Promise<Article | null> {
  return readJson<Article>(files, getArticlePath(articleId));
}

/** Deletes the files of unstarred articles, and restores favorites that the store has lost. */
export async function syncSavedFiles(files: FileService): Promise<void> {
  const { removedIds } = useSavedStore.getState();
  for (const { path, modifiedAt } of await files.listFiles(SAVED_DIRECTORY)) {
    const articleId = parseInt(path.slice(SAVED_DIRECTORY.length + 1), 10);
    if (getFavorite(articleId)) continue;
    if (removedIds.includes(articleId)) {
      await files.deleteFile(path);
    } else {
      const article = await readSavedArticle(files, articleId);
      if (article) putArticleFavorite(article, modifiedAt);
    }
  }
  if (removedIds.length > 0) useSavedStore.setState({ removedIds: [] });
}
