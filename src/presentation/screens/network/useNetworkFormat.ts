import { useTranslation } from 'react-i18next';
import type { MonitoredDevice } from '../../../domain/network/device-list';
import type { WifiBand } from '../../../domain/network/wifi-band';
import { useFormat } from '../../hooks/useFormat';

const KBPS_PER_MBPS = 1000;

export function useNetworkFormat() {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();

  /** Returns the number and the unit separately, for texts that style them differently. */
  function splitRate(kbps: number): [value: string, unit: string] {
    const mbps = kbps / KBPS_PER_MBPS;
    return mbps < 1
      ? [formatDecimal(kbps), t('network.traffic.kilobits')]
      : [formatDecimal(mbps, mbps < 100 ? 1 : 0), t('network.traffic.megabits')];
  }

  /** With `bands`, the second radio on one frequency gets a name of its own. */
  function formatBandName({ band, instance }: WifiBand, bands: WifiBand[] = []): string {
    if (band === 'guest') {
      return t('network.guest.title');
    }
    const isSecond = bands.some(other => other.band === band && other.instance < instance);
    const frequency = formatDecimal(Number(band), band === '2.4' ? 1 : 0);
    return t(isSecond ? 'network.wifi.secondRadio' : 'network.wifi.radio', { frequency });
  }

  /** Returns "WiFi 5 GHz" or "LAN 3", or undefined where the router does not know. */
  function formatConnection({ connection, radio, lanPort }: MonitoredDevice): string | undefined {
    if (connection === 'unknown') {
      return undefined;
    }
    const name = t(`network.devices.connections.${connection}`);
    const detail = connection === 'wifi' ? radio && formatBandName(radio) : lanPort;
    return detail ? `${name} ${detail}` : name;
  }

  return {
    splitRate,
    formatBandName,
    formatConnection,
    formatRate: (kbps: number) => splitRate(kbps).join(' '),
  };
}
