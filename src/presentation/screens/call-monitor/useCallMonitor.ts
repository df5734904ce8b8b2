import { getCallMonitor } from '../../../infrastructure/services/call-monitor/call-monitor';
import { useApp, useRouterId } from '../../hooks/useApp';

export function useCallMonitor() {
  return getCallMonitor(useApp(), useRouterId());
}
