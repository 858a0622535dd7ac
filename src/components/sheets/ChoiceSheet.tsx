import { RadioList } from '../inputs/RadioList';
import type { ChoiceProps } from '../inputs/SegmentedControl';
import { AppText } from '../text/AppText';
import { ModalSheet, type SheetProps } from './ModalSheet';

type ChoiceSheetProps<Value> = SheetProps & ChoiceProps<Value> & { message?: string };

/** A sheet of radio options that closes on a choice. `label` is its title. */
export function ChoiceSheet<Value>({
  isOpen,
  onClose,
  onChange,
  message,
  ...choiceProps
}: ChoiceSheetProps<Value>) {
  const handleChange = (value: Value) => {
    onChange(value);
    onClose();
  };

  return (
    <ModalSheet title={choiceProps.label} isOpen={isOpen} onClose={onClose}>
      {message ? (
        <AppText variant="bodySmall" color="textSecondary">
          {message}
        </AppText>
      ) : null}
      <RadioList {...choiceProps} onChange={handleChange} />
    </ModalSheet>
  );
}
