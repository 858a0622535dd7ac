import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet, ListGroup, ListRow, SegmentedControl } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import type { DayBundle } from '@/services/api/generated';

import { selectFormulary, useSelectedFormulary } from '../hooks/useSelectedFormulary';

const MAX_SEGMENT_COUNT = 3;
const POINTS_PER_CHARACTER = 11;

/** Renders nothing for a day with a single formulary. */
export function FormularyPicker({ bundle, massTime }: { bundle: DayBundle; massTime?: string }) {
  const { t } = useTranslation();
  const { width, fontScale } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formulary = useSelectedFormulary(bundle, massTime);
  if (!formulary || bundle.formularies.length < 2) return null;

  const options = bundle.formularies.map(({ id, title, celebrationName }) => ({
    value: id,
    label: title,
    description: title === celebrationName ? undefined : celebrationName,
  }));
  const choiceProps = {
    label: t('liturgy.readings.formulary'),
    options,
    value: formulary.id,
    onChange: (id: string) => selectFormulary(bundle.day.date, id),
  };
  const characterCount = options.reduce((total, option) => total + option.label.length, 0);

  if (
    options.length <= MAX_SEGMENT_COUNT &&
    characterCount * POINTS_PER_CHARACTER * fontScale <= width
  ) {
    return <SegmentedControl {...choiceProps} />;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          overline={choiceProps.label}
          title={formulary.title}
          titleVariant="cardTitle"
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <ChoiceSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} {...choiceProps} />
    </>
  );
}
