import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ControlRow,
  Divider,
  LabeledButton,
  ModalSheet,
  SwitchRow,
  type SheetProps,
} from '@/components';
import { useNearMe } from '@/features/faithful/parishes';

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

  return (
    <ModalSheet title={t('parishes.filters.title')} {...sheetProps}>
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
        <Divider />
      </View>
      <ControlRow>
        <LabeledButton
          variant="outlined"
          label={t('parishes.filters.clear')}
          onPress={() => onChange(DEFAULT_FILTER)}
        />
        <LabeledButton
          label={
            massCount > 0
              ? t('parishes.filters.showMasses', { count: massCount })
              : t('parishes.filters.showResults')
          }
          onPress={sheetProps.onClose}
        />
      </ControlRow>
    </ModalSheet>
  );
}
