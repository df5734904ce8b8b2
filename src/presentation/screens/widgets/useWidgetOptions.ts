import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getItemKey, type WidgetItem, type WidgetKind } from '../../../domain/widgets/widget';
import type { WidgetTile } from '../../../domain/widgets/widget-content';
import { describeDiversion } from '../../../i18n/describe-diversion';
import { voicemailQuery } from '../../../infrastructure/queries/voicemail.query';
import { createDeviceTile } from '../../../infrastructure/services/widgets/device-tile';
import { listRankedDevices } from '../../../infrastructure/services/widgets/ranked-devices';
import {
  createSwitchTile,
  listRouterSwitches,
} from '../../../infrastructure/services/widgets/router-switches';
import {
  fetchResources,
  findFetchError,
  RESOURCES_BY_KIND,
} from '../../../infrastructure/services/widgets/widget-resources';
import { useApp, useRouterId } from '../../hooks/useApp';
import { useCallerName } from '../../hooks/useCallerName';
import { joinDetails, useFormat } from '../../hooks/useFormat';

export interface WidgetOption {
  item: WidgetItem;
  subject: WidgetTile['subject'];
  description: string;
}

export function getOptionKey({ item }: WidgetOption): string {
  return getItemKey(item);
}

/** What a widget of `kind` can show of the router: from the caches at once, then as fetched. */
export function useWidgetOptions(kind: WidgetKind) {
  const { t, i18n } = useTranslation();
  const app = useApp();
  const routerId = useRouterId();
  const getCallerName = useCallerName();
  const { formatPhoneNumber } = useFormat();

  const query = useQuery({
    queryKey: [routerId, `widget-options/${kind}`],
    async queryFn() {
      await fetchResources(app, routerId, RESOURCES_BY_KIND[kind]);
      const error = findFetchError(app, routerId, RESOURCES_BY_KIND[kind]);
      if (error) {
        throw error;
      }
      return null;
    },
    // The data is in the resources' own caches, so each fetch has to cause a render.
    notifyOnChangeProps: 'all',
    gcTime: 0,
  });

  function listDeviceOptions(): WidgetOption[] {
    return listRankedDevices(app, routerId).map(device => {
      const { title, subject, stateText } = createDeviceTile(i18n, device, 0);
      return { item: { type: 'device', ain: device.ain, title }, subject, description: stateText };
    });
  }

  function listSwitchOptions(): WidgetOption[] {
    const nameSources = {
      describeNumber: (number: string) => getCallerName(number) ?? formatPhoneNumber(number),
      machines: voicemailQuery.getData(app, routerId)?.machines,
    };
    return listRouterSwitches(app, routerId).map(routerSwitch => {
      const { item, diversion } = routerSwitch;
      const { subject, stateText } = createSwitchTile(t, routerSwitch, 0);
      const description = diversion
        ? describeDiversion(t, diversion, nameSources)
        : joinDetails(item.type === 'machine' && t('voicemail.title'), stateText);
      return { item, subject, description };
    });
  }

  if (kind === 'calls') {
    return { query, options: [] };
  }
  return { query, options: kind === 'switch' ? listSwitchOptions() : listDeviceOptions() };
}
