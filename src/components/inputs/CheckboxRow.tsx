import { View } from 'react-native';

import { AppPressable } from '../buttons/AppPressable';
import { rowStyles } from '../lists/rowStyles';
import { AppText } from '../text/AppText';
import { SelectionMark } from './SelectionMark';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckboxRow({ label, isChecked, onToggle }: CheckboxRowProps) {
  return (
    <AppPressable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={rowStyles.row}>
      <SelectionMark shape="square" isSelected={isChecked} />
      <View style={rowStyles.text}>
        <AppText>{label}</AppText>
      </View>
    </AppPressable>
  );
}
