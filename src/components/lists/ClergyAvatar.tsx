import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { resolveApiUrl } from '@/services/api/apiUrl';
import { createStyles, radius } from '@/theme';

import { AppText } from '../text/AppText';

interface ClergyAvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: 48 | 96;
}

function getInitials(name: string): string {
  // Titles such as "ks." and "dr" are in lower case.
  const capitals = name
    .split(/\s+/)
    .map((word) => word.charAt(0))
    .filter((letter) => letter !== letter.toLowerCase());
  return capitals.slice(-2).join('');
}

export function ClergyAvatar({ name, photoUrl, size = 48 }: ClergyAvatarProps) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText variant={size === 48 ? 'cardTitle' : 'display'} color="onBrandAccent" maxScale={1}>
        {getInitials(name)}
      </AppText>
      {photoUrl ? (
        <Image
          source={resolveApiUrl(photoUrl)}
          recyclingKey={photoUrl}
          // A centred crop would cut the head off a portrait.
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ scheme, colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: scheme === 'dark' ? colors.brandSurfaceRaised : colors.brandSurface,
  },
}));
