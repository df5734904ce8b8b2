import { useTranslation } from 'react-i18next';
import { displayName } from '../../../../app.json';
import { version } from '../../../../package.json';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { HeaderCard } from '../../components/HeaderCard';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { StackScreen } from '../../components/StackScreen';
import { SurfaceCard } from '../../components/SurfaceCard';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.about.title')} hidesConnectionBanner>
      <ScrollContent>
        <HeaderCard
          leading={<AppMark />}
          title={displayName}
          subtitle={t('settings.about.version', { version })}
        />
        <SectionTitle title={t('settings.about.privacy')} variant="label" />
        <RowGroup>
          <SettingsRow
            icon="lock"
            tone="success"
            title={t('settings.about.localData.title')}
            subtitle={t('settings.about.localData.subtitle')}
          />
          <SettingsRow
            icon="bug-report"
            tone="neutral"
            title={t('settings.about.crashReports.title')}
            subtitle={t('settings.about.crashReports.subtitle')}
          />
        </RowGroup>
        <SectionTitle title={t('settings.about.credits')} variant="label" />
        <SurfaceCard>
          <AppText variant="detail" selectable>
            {t('caller.dataCredits')}
          </AppText>
        </SurfaceCard>
        <AppText variant="detail" color="secondaryText">
          {t('settings.about.trademark')}
        </AppText>
      </ScrollContent>
    </StackScreen>
  );
}
