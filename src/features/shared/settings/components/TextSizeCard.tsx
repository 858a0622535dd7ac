import { useTranslation } from 'react-i18next';

import { AppText, ReadingSizeStepper, Stepper, SurfaceCard } from '@/components';
import { updateSettings, useSettingsStore } from '@/services/settings/settingsStore';

export function TextSizeCard() {
  const { t } = useTranslation();
  const textScale = useSettingsStore((settings) => settings.textScale);

  return (
    <SurfaceCard>
      <AppText variant="listLabel">{t('settings.text.appSize')}</AppText>
      <Stepper
        label={t('settings.text.appSize')}
        value={Math.round(textScale * 100)}
        min={100}
        max={200}
        step={10}
        formatValue={(percent) => `${percent}%`}
        onChange={(percent) => updateSettings({ textScale: percent / 100 })}
      />
      <AppText variant="listLabel">{t('common.readingSize')}</AppText>
      <ReadingSizeStepper />
      <AppText variant="scripture" isReading align="center">
        {t('settings.text.sample')}
      </AppText>
    </SurfaceCard>
  );
}
