import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ControlRow,
  Divider,
  LabeledButton,
  ModalSheet,
  SwitchRow,
  type SheetProps,
} from '@/components';
import { useNearMe } from '@/features/faithful/parishes';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme';

import { DEFAULT_FILTER, type MassFilter } from '../massFilter';
import { DayFields } from './DayFields';
import { TimeFields } from './TimeFields';

interface FilterSheetProps extends SheetProps {
  filter: MassFilter;
  massCount: number;
  onChange: (filter: MassFilter) => void;
}

export function FilterSheet({ filter, massCount, onChange, ...sheetProps }: FilterSheetProps) {
  const { t } = useTranslation();
  const nearMe = useNearMe();
  const { isCompact } = useLayout();

  const clearButton = (
    <LabeledButton
      variant="outlined"
      label={t('parishes.filters.clear')}
      onPress={() => onChange(DEFAULT_FILTER)}
    />
  );
  const footer = (
    <ControlRow>
      {!isCompact && clearButton}
      <LabeledButton
        label={
          massCount > 0
            ? t('parishes.filters.showMasses', { count: massCount })
            : t('parishes.filters.showResults')
        }
        onPress={sheetProps.onClose}
      />
    </ControlRow>
  );

  return (
    <ModalSheet title={t('parishes.filters.title')} footer={footer} {...sheetProps}>
      <DayFields filter={filter} onChange={onChange} />
      <TimeFields
        timeWindow={filter}
        onChange={(timeWindow) => onChange({ ...filter, ...timeWindow })}
      />
      <View>
        <Divider />
        <SwitchRow
          icon="navigation-arrow"
          title={t('parishes.findMass.nearMe')}
          subtitle={t('parishes.filters.nearMeHint')}
          value={nearMe.isEnabled}
          onChange={nearMe.setIsEnabled}
        />
      </View>
      {/* Two stacked buttons in the footer would cover a quarter of the sheet. */}
      {isCompact && <View style={styles.clear}>{clearButton}</View>}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ clear: { paddingBottom: spacing.md } });
