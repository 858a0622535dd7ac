import { useTranslation } from 'react-i18next';

import { updateSettings, useSettingsStore } from '@/services/settings/settingsStore';

import { Stepper } from './Stepper';

export function ReadingSizeStepper() {
  const { t } = useTranslation();
  const readingScale = useSettingsStore((settings) => settings.readingScale);

  return (
    <Stepper
      label={t('common.readingSize')}
      value={Math.round(readingScale * 100)}
      min={80}
      max={180}
      step={10}
      formatValue={(percent) => `${percent}%`}
      onChange={(percent) => updateSettings({ readingScale: percent / 100 })}
    />
  );
}
