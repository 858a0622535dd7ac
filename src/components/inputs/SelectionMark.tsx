import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyles, radius, sizes, useTheme } from '@/theme';

export function SelectionMark({
  shape,
  isSelected,
}: {
  shape: 'circle' | 'square';
  isSelected: boolean;
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && (
        <Svg width={16} height={16} viewBox="0 0 16 16">
          <Path
            d="M2.5 8.5L6.2 12L13.5 4"
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={2.8}
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  circle: { borderRadius: radius.full },
  square: { borderRadius: radius.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
