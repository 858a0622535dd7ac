import { Image } from 'expo-image';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { useArticleImageUri } from '../hooks/useArticleImageUri';
import { ArticleContext } from './ArticleContext';
import { openArticleLink } from './openArticleLink';
import type { HtmlBlock } from './parseHtml';

const DEFAULT_ASPECT_RATIO = 3 / 2;

function BodyImage({ url, description }: { url: string; description: string }) {
  const styles = useStyles();
  const uri = useArticleImageUri(use(ArticleContext).articleId, url);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [failedUri, setFailedUri] = useState<string | null>();

  return (
    <View style={styles.frame}>
      {failedUri === uri ? (
        <AppText variant="bodySmall" color="textSecondary" align="center" style={styles.fallback}>
          {description}
        </AppText>
      ) : (
        <Image
          accessible
          accessibilityLabel={description}
          source={uri}
          onLoad={({ source }) =>
            setAspectRatio(source.width / source.height || DEFAULT_ASPECT_RATIO)
          }
          onError={() => setFailedUri(uri)}
          style={{ aspectRatio }}
        />
      )}
    </View>
  );
}

export function HtmlImage({ block }: { block: HtmlBlock }) {
  const { t } = useTranslation();
  const { src, alt, href } = block.attributes;
  if (!src) return null;

  const image = <BodyImage url={src} description={alt || t('news.image')} />;
  if (!href) return image;
  return (
    <Pressable role="link" onPress={() => openArticleLink(href)}>
      {image}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  fallback: { padding: spacing.lg },
}));
