import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { durations, PHOTO_POSITION } from '@/theme';

import { useArticleImageUri } from '../hooks/useArticleImageUri';
import type { ArticleSummary } from '../types';
import { GlassArtwork, type ArtworkLayout } from './GlassArtwork';

function CoverPhoto({ articleId, imageUrl }: { articleId: number; imageUrl: string }) {
  return (
    <Image
      alt=""
      accessibilityLabel=""
      source={useArticleImageUri(articleId, imageUrl)}
      recyclingKey={imageUrl}
      contentPosition={PHOTO_POSITION}
      transition={durations.fade}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent. The glass shows until the photo loads, and in place of a missing one. */
export function ArticleCover({
  article,
  layout,
}: {
  article: ArticleSummary;
  layout: ArtworkLayout;
}) {
  return (
    <>
      <GlassArtwork seed={article.id} layout={layout} />
      {article.imageUrl ? <CoverPhoto articleId={article.id} imageUrl={article.imageUrl} /> : null}
    </>
  );
}
