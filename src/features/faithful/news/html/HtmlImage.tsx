import type { CustomBlockRenderer } from '@native-html/render';
import { Image } from 'expo-image';
import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { useArticleImageUri } from '../hooks/useArticleImageUri';

const DEFAULT_ASPECT_RATIO = 3 / 2;

export const ArticleIdContext = createContext(0);

function BodyImage({ url, description }: { url: string; description: string }) {
  const styles = useStyles();
  const uri = useArticleImageUri(use(ArticleIdContext), url);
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

export const HtmlImage: CustomBlockRenderer = ({ tnode }) => {
  const { t } = useTranslation();
  const { src, alt } = tnode.attributes;
  return src ? <BodyImage url={src} description={alt || t('news.image')} /> : null;
};

const useStyles = createStyles(({ colors }) => ({
  frame: {
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  fallback: { padding: spacing.lg },
}));
