import { useTranslation } from 'react-i18next';
import { formatAuthority } from '../../../domain/routers/host-address';
import type { LabeledAction } from '../../components/ActionButton';
import { NoticeCard } from '../../components/NoticeCard';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useActiveRouter } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useConnectionState } from '../../hooks/useConnectionState';

/** Opens the web UI in the browser, at the address over which the app reaches the router. */
export function useRouterPageAction(): LabeledAction {
  const { t } = useTranslation();
  const { localHost, webPort, remotePort } = useActiveRouter();
  const connection = useConnectionState();
  const route = connection.status === 'online' ? connection.route : undefined;
  const authority = formatAuthority({
    host: route?.host ?? localHost,
    port: route?.kind === 'remote' ? remotePort : webPort,
  });
  const { mutate } = useAppMutation(({ platform }) =>
    platform.urlOpener.openUrl(`https://${authority}/`),
  );
  return { label: t('family.openRouterPage'), onPress: mutate };
}

/** Says what Boxline cannot change on this router, and offers the router's own page for it. */
export function RouterPageNotice({ message }: { message: string }) {
  const { label, onPress } = useRouterPageAction();
  return (
    <>
      <NoticeCard message={message} />
      <RowGroup>
        <SettingsRow icon="open-in-new" title={label} onPress={onPress} />
      </RowGroup>
    </>
  );
}
