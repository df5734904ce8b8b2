import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { CallerInfo } from '../../../domain/phonebook/caller-lookup';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { RowGroup } from '../../components/RowGroup';
import { useApp } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import { CallerMap } from './CallerMap';

function LookupOffNotice() {
  const { t } = useTranslation();
  const activation = useAppMutation(app =>
    app.preferences.update(settings => ({ ...settings, lookupEnabled: true })),
  );
  return (
    <NoticeCard
      icon="location-off"
      message={t('caller.origin.lookupOff')}
      action={{ label: t('caller.origin.turnOn'), onPress: activation.mutate }}
    />
  );
}

/** Where a number belongs, and its mobile network. Renders nothing when neither is known. */
export function CallerOriginCard({ info }: { info: CallerInfo | undefined }) {
  const { t } = useTranslation();
  const isLookupEnabled = useStore(useApp().preferences, settings => settings.lookupEnabled);

  if (!isLookupEnabled) {
    return <LookupOffNotice />;
  }
  if (!info?.position) {
    return null;
  }
  const { city, country, position, network } = info;
  const location = [city, country].filter(Boolean).join(', ');
  return (
    <RowGroup>
      <CallerMap position={position} label={t('caller.origin.map', { location })} />
      <ListRow
        leading={<IconBadge name="place" />}
        title={location}
        subtitle={t(`caller.origin.${position.precision}`)}
      />
      {network ? (
        <ListRow
          leading={<IconBadge name="cell-tower" />}
          title={network}
          subtitle={t('caller.origin.network')}
        />
      ) : null}
    </RowGroup>
  );
}
