import { createPersistedStore } from '@/services/settings/createPersistedStore';

import type { ArticleSummary } from '../types';

interface Favorite {
  articleId: number;
  savedAt: number;
  summary: ArticleSummary;
}

interface SavedState {
  /** Newest first. */
  favorites: Favorite[];
  /** Unstarred articles whose files are not yet deleted. */
  removedIds: number[];
}

/** Bodies and images are files, because AsyncStorage is small on Android. */
export const useSavedStore = createPersistedStore<SavedState>(
  { name: 'saved-articles', version: 1 },
  () => ({ favorites: [], removedIds: [] }),
);

export function getFavorite(articleId: number): Favorite | undefined {
  return useSavedStore.getState().favorites.find((favorite) => favorite.articleId === articleId);
}

function listOtherFavorites(articleId: number): Favorite[] {
  return useSavedStore.getState().favorites.filter((favorite) => favorite.articleId !== articleId);
}

export function putFavorite(favorite: Favorite): void {
  const favorites = [favorite, ...listOtherFavorites(favorite.articleId)];
  useSavedStore.setState({ favorites: favorites.sort((a, b) => b.savedAt - a.savedAt) });
}

export function removeFavorite(articleId: number): void {
  useSavedStore.setState(({ removedIds }) => ({
    favorites: listOtherFavorites(articleId),
    removedIds: [...removedIds, articleId],
  }));
}

export function useIsSaved(articleId: number): boolean {
  return useSavedStore(() => getFavorite(articleId) !== undefined);
}

export function useSavedArticleCount(): number {
  return useSavedStore(({ favorites }) => favorites.length);
}
