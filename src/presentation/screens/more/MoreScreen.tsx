import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { TabScreen } from '../../components/TabScreen';
import { useApp } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { ComputersSection } from '../computers/ComputersSection';
import { CallthroughRow, DialNumberRow } from '../dialing/DialingRows';
import { BlockListRow } from '../phonebook/BlockListRow';
import { SettingsEntryRow } from '../settings/SettingsEntryRow';
import { WidgetsEntryRow } from '../widgets/WidgetsEntryRow';

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const { t } = useTranslation();
  const routerNames = useStore(useApp().routers, routers =>
    routers.map(router => router.name).join(', '),
  );

  return (
    <TabScreen title={t('common.more')}>
      <ScrollContent>
        <ComputersSection />
        <SectionTitle title={t('common.telephone')} variant="label" />
        <RowGroup>
          <DialNumberRow />
          <CallthroughRow />
          <BlockListRow />
        </RowGroup>
        <SectionTitle title={t('common.app')} variant="label" />
        <RowGroup>
          <SettingsRow
            icon="router"
            title={t('routers.title')}
            subtitle={routerNames}
            onPress={() => navigation.navigate('Routers')}
          />
          <SettingsEntryRow />
          <WidgetsEntryRow />
        </RowGroup>
      </ScrollContent>
    </TabScreen>
  );
}
