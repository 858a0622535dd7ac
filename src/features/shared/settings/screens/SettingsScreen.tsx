import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Screen, ScreenHeader, ScreenScroll, SwitchRow } from '@/components';
import { NotificationSettings } from '@/features/shared/notifications';
import { updateSettings, useSettingsStore } from '@/services/settings/settingsStore';

import { AppIdentity } from '../components/AppIdentity';
import { LanguageControl, ThemeControl } from '../components/PreferenceControls';
import { SettingsSection } from '../components/SettingsSection';
import { StorageCard } from '../components/StorageCard';
import { TextSizeCard } from '../components/TextSizeCard';
import { useDioceseQuery } from '../hooks/useDioceseQuery';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isUsageEnabled = useSettingsStore((settings) => settings.isUsageEnabled);
  const dioceseName = useDioceseQuery().data?.name ?? undefined;

  return (
    <Screen>
      <ScreenHeader title={t('common.more.settings')} />
      <ScreenScroll>
        <SettingsSection title={t('settings.theme.title')}>
          <ThemeControl />
        </SettingsSection>
        <SettingsSection title={t('settings.text.title')}>
          <TextSizeCard />
        </SettingsSection>
        <SettingsSection title={t('settings.notifications.title')}>
          <NotificationSettings />
        </SettingsSection>
        <SettingsSection title={t('settings.storage.title')}>
          <StorageCard />
        </SettingsSection>
        <SettingsSection title={t('settings.language.title')}>
          <LanguageControl />
        </SettingsSection>
        <SettingsSection title={t('settings.clergy.title')}>
          <ListGroup>
            <ListRow
              icon="lock-key"
              title={t('settings.clergy.signIn')}
              onPress={() => navigate('Clergy')}
            />
          </ListGroup>
        </SettingsSection>
        <SettingsSection title={t('settings.about')}>
          <ListGroup>
            <ListRow
              icon="church"
              title={t('settings.diocese.title')}
              subtitle={dioceseName}
              onPress={() => navigate('Diocese')}
            />
            <SwitchRow
              icon="chart-bar"
              title={t('settings.usage.title')}
              subtitle={t('settings.usage.hint')}
              value={isUsageEnabled}
              onChange={(value) => updateSettings({ isUsageEnabled: value })}
            />
            <ListRow
              icon="shield-check"
              title={t('settings.privacy.title')}
              onPress={() => navigate('Privacy')}
            />
            <ListRow
              icon="info"
              title={t('settings.credits.title')}
              onPress={() => navigate('Credits')}
            />
          </ListGroup>
        </SettingsSection>
        <AppIdentity />
      </ScreenScroll>
    </Screen>
  );
}
