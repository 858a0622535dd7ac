import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { splitParagraphs } from '@/utils/text';

import { AppText, type AppTextProps } from './AppText';

/** Polish plain text, split at blank lines so that a screen reader moves by paragraph. */
export function Paragraphs({ text, ...textProps }: AppTextProps & { text: string }) {
  return (
    <View style={styles.paragraphs}>
      {splitParagraphs(text).map((paragraph, index) => (
        <AppText key={index} accessibilityLanguage="pl" {...textProps}>
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: spacing.md } });
