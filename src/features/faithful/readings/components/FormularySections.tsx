import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components';
import type { Formulary } from '@/services/api/generated';
import { createStyles, spacing, useTheme } from '@/theme';

import { ReadingSection } from './ReadingSection';

export function CrossDivider() {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.divider}>
      <View style={styles.line} />
      <Svg width={12} height={16}>
        <Path d="M6 0V16M0 5.5H12" stroke={colors.textAccent} strokeWidth={1.8} />
      </Svg>
      <View style={styles.line} />
    </View>
  );
}

export function FormularySections({ formulary }: { formulary: Formulary }) {
  const styles = useStyles();

  return (
    // The key discards the chosen alternatives of the previous formulary.
    <View key={formulary.id} style={styles.sections}>
      {formulary.sections.map((section, index) => (
        <Fragment key={index}>
          {index > 0 && <CrossDivider />}
          <ReadingSection section={section} />
        </Fragment>
      ))}
      {formulary.attribution ? (
        <AppText variant="caption" color="textSecondary">
          {formulary.attribution}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sections: { gap: spacing.lg },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
