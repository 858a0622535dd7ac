import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ChurchIllustration } from '@/components';
import { resolveApiUrl } from '@/services/api/apiUrl';
import { PHOTO_POSITION, radius } from '@/theme';

interface ParishPicture {
  parishId: number;
  photoUrl: string | null | undefined;
}

interface ParishImageProps extends ParishPicture {
  skyHeight?: number;
  style: StyleProp<ViewStyle>;
}

/** The illustration also stands in while the photo loads, and when it fails to. */
export function ParishImage({ parishId, photoUrl, skyHeight, style }: ParishImageProps) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <ChurchIllustration seed={parishId} skyHeight={skyHeight} />
      {photoUrl ? (
        <Image
          source={resolveApiUrl(photoUrl)}
          recyclingKey={photoUrl}
          contentPosition={PHOTO_POSITION}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

export function ParishThumbnail(picture: ParishPicture) {
  return <ParishImage {...picture} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  thumbnail: { width: 60, height: 60, borderRadius: radius.md },
});
