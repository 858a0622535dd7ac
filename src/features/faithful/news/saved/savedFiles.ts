import { resolveApiUrl } from '@/services/api/apiUrl';
import type { Article } from '@/services/api/generated';
import type { FileService } from '@/services/device/files';
import { hashText } from '@/utils/text';

import { getFavorite, putFavorite } from './savedStore';

const SAVED_DIRECTORY = 'saved-articles';
// The server's sanitizer always writes attributes in double quotes.
const IMAGE_SOURCE = /<img [^>]*?src="([^"]+)"/g;

function getArticlePath(articleId: number): string {
  return `${SAVED_DIRECTORY}/${articleId}.json`;
}

export function getImagePath(articleId: number, imageUrl: string): string {
  return `${SAVED_DIRECTORY}/${articleId}.${hashText(imageUrl).toString(36)}.image`;
}

function listImageUrls({ imageUrl, body }: Article): string[] {
  const bodyUrls = [...body.matchAll(IMAGE_SOURCE)].map(([, url = '']) =>
    url.replaceAll('&amp;', '&'),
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
  await files.writeText(getArticlePath(article.id), JSON.stringify(article));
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

export async function readSavedArticle(
  files: FileService,
  articleId: number,
): Promise<Article | null> {
  const text = await files.readText(getArticlePath(articleId));
  return text === null ? null : (JSON.parse(text) as Article);
}

export async function purgeUnsavedFiles(files: FileService): Promise<void> {
  for (const { path } of await files.listFiles(SAVED_DIRECTORY)) {
    const articleId = parseInt(path.slice(SAVED_DIRECTORY.length + 1), 10);
    if (!getFavorite(articleId)) await files.deleteFile(path);
  }
}
