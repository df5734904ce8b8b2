import { useTranslation } from 'react-i18next';
import { formatAuthority } from '../../domain/routers/host-address';
import type { LabeledAction } from '../components/ActionButton';
import { useActiveRouter } from './useApp';
import { useAppMutation } from './useAppMutation';
import { useConnectionState } from './useConnectionState';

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
  return { label: t('common.openRouterPage'), onPress: mutate };
}
