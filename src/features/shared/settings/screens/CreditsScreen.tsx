import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, ScreenScroll } from '@/components';

import { AppIdentity } from '../components/AppIdentity';
import { InformationCard } from '../components/InformationCard';

const SECTIONS = [
  ['content', 'book-open'],
  ['maps', 'map-trifold'],
  ['fonts', 'text-aa'],
  ['software', 'heart'],
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('settings.credits.title')} />
      <ScreenScroll>
        {SECTIONS.map(([name, icon]) => (
          <InformationCard
            key={name}
            icon={icon}
            title={t(`settings.credits.${name}.title`)}
            text={t(`settings.credits.${name}.text`)}
          />
        ))}
        <AppIdentity />
      </ScreenScroll>
    </Screen>
  );
}
