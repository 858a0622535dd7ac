import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { AppPressable } from '../buttons/AppPressable';
import { Icon, type IconName } from '../icons/Icon';
import { ArchIcon } from '../motif/ArchIcon';
import { AppText } from '../text/AppText';
import { rowStyles } from './rowStyles';

export interface RowContentProps {
  title: string;
  titleVariant?: 'listLabel' | 'label' | 'cardTitle';
  overline?: string;
  subtitle?: string;
  icon?: IconName;
  /** Decoration in place of `icon`. Large text hides both. */
  leading?: ReactNode;
}

export function RowContent({
  title,
  titleVariant = 'listLabel',
  overline,
  subtitle,
  icon,
  leading,
}: RowContentProps) {
  const { isLargeText } = useLayout();

  return (
    <>
      {!isLargeText && (icon ? <ArchIcon icon={icon} /> : leading)}
      <View style={rowStyles.text}>
        {overline ? (
          <AppText variant="badge" color="textAccent">
            {overline}
          </AppText>
        ) : null}
        <AppText variant={titleVariant}>{title}</AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** It may hold buttons only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ trailing, onPress, ...contentProps }: ListRowProps) {
  const content = (
    <>
      <RowContent {...contentProps} />
      {trailing}
    </>
  );
  if (!onPress) return <View style={rowStyles.row}>{content}</View>;

  return (
    <AppPressable onPress={onPress} style={rowStyles.row}>
      {content}
      <Icon name="caret-right" size={20} color="textSecondary" />
    </AppPressable>
  );
}
