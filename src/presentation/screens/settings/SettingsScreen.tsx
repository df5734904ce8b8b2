import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { StackScreen } from '../../components/StackScreen';
import { useApp } from '../../hooks/useApp';
import { useSetting } from '../../hooks/useSetting';
import type { ScreenProps } from '../../navigation/routes';
import { MonitorSettings } from './MonitorSettings';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { SettingChoiceRow } from './SettingChoiceRow';
import { SettingSwitchRow } from './SettingSwitchRow';

function NotificationSettings() {
  const { t } = useTranslation();
  const { operatingSystem } = useApp().platform.device;
  const [notifiesCalls] = useSetting('notifyCalls');
  return (
    <>
      <NotificationPermissionNotice />
      <RowGroup>
        <SettingSwitchRow name="notifyCalls" />
        <SettingSwitchRow
          name="notifyAnsweredCalls"
          disabledReason={notifiesCalls ? undefined : t('settings.needsMissedCalls')}
        />
        <SettingSwitchRow name="notifyVoicemail" />
        <SettingSwitchRow name="notifyFax" />
      </RowGroup>
      <AppText variant="detail" color="secondaryText">
        {t(`settings.pollInterval.${operatingSystem}`)}
      </AppText>
    </>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.title')} hidesConnectionBanner>
      <ScrollContent>
        <SectionTitle title={t('settings.sections.notifications')} variant="label" />
        <NotificationSettings />

        <SectionTitle title={t('common.telephone')} variant="label" />
        <MonitorSettings>
          <SettingSwitchRow name="lookupEnabled" />
        </MonitorSettings>

        <SectionTitle title={t('settings.sections.appearance')} variant="label" />
        <RowGroup>
          <SettingChoiceRow
            name="theme"
            icon="contrast"
            title={t('settings.theme.title')}
            options={[
              { value: 'system', icon: 'smartphone', label: t('settings.followsSystem') },
              { value: 'light', icon: 'light-mode', label: t('settings.theme.light') },
              { value: 'dark', icon: 'dark-mode', label: t('settings.theme.dark') },
            ]}
          />
          <SettingChoiceRow
            name="language"
            icon="language"
            title={t('settings.language')}
            options={[
              { value: 'system', label: t('settings.followsSystem') },
              { value: 'en', label: 'English' },
              { value: 'de', label: 'Deutsch' },
            ]}
          />
          <SettingsRow
            icon="devices"
            title={t('settings.deviceIcons.title')}
            subtitle={t('settings.deviceIcons.subtitle')}
            onPress={() => navigation.navigate('DeviceIcons')}
          />
        </RowGroup>

        <SectionTitle title={t('common.app')} variant="label" />
        <RowGroup>
          <SettingsRow
            icon="verified-user"
            tone="success"
            title={t('settings.permissions.title')}
            subtitle={t('settings.permissions.summary')}
            onPress={() => navigation.navigate('Permissions')}
          />
          <SettingsRow
            icon="info"
            tone="neutral"
            title={t('settings.about.title')}
            subtitle={t('settings.about.version', { version })}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}
