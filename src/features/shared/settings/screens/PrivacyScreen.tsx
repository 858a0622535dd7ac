import { useTranslation } from 'react-i18next';

import { LabeledButton, Screen, ScreenHeader, ScreenScroll } from '@/components';
import type { RootScreenProps } from '@/types/navigation';

import { InformationCard } from '../components/InformationCard';

const SECTIONS = [
  ['device', 'lock-key'],
  ['location', 'map-pin'],
  ['notifications', 'bell'],
  ['usage', 'chart-bar'],
  ['providers', 'globe'],
  ['controller', 'shield-check'],
] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('settings.privacy.title')} />
      <ScreenScroll>
        {SECTIONS.map(([name, icon]) => (
          <InformationCard
            key={name}
            icon={icon}
            title={t(`settings.privacy.${name}.title`)}
            text={t(`settings.privacy.${name}.text`)}
          />
        ))}
        <LabeledButton
          variant="outlined"
          label={t('settings.diocese.title')}
          onPress={() => navigation.navigate('Diocese')}
        />
      </ScreenScroll>
    </Screen>
  );
}
