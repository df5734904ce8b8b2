import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../components/NoticeCard';
import { UnavailableNotice } from './UnavailableNotice';
import type { DeviceTraffic } from './useTraffic';

/** Says why there are no rates for the device with `mac`, or without `mac` for any device. */
export function DeviceTrafficNotice({ traffic, mac }: { traffic: DeviceTraffic; mac?: string }) {
  const { t } = useTranslation();
  if (traffic.isUnsupported) {
    return <NoticeCard message={t('network.traffic.unsupported')} />;
  }
  if (!traffic.data) {
    return <UnavailableNotice title={t('network.traffic.devicesFailed')} query={traffic} />;
  }
  const hasRates = mac === undefined ? Object.keys(traffic.data).length > 0 : mac in traffic.data;
  return hasRates ? null : <NoticeCard message={t('network.traffic.notRecorded')} />;
}
