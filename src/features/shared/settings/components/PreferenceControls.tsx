import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components';
import { updateSettings, useSettingsStore } from '@/services/settings/settingsStore';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'pl', 'en'] as const;

export function ThemeControl() {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('settings.theme.title')}
      options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
      value={useSettingsStore((settings) => settings.theme)}
      onChange={(theme) => updateSettings({ theme })}
    />
  );
}

export function LanguageControl() {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('settings.language.title')}
      options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
      value={useSettingsStore((settings) => settings.language)}
      onChange={(language) => updateSettings({ language })}
    />
  );
}
