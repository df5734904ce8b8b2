import { useTranslation } from 'react-i18next';
import type { ProfileState } from '../../../domain/parental-control/family-device';
import { StatusBadge } from '../../components/StatusBadge';
import type { Tone } from '../../constants/theme';

export const TONE_BY_STATE: Record<ProfileState, Tone> = {
  online: 'success',
  disconnected: 'neutral',
  paused: 'warning',
  partlyPaused: 'warning',
  blocked: 'error',
  outsideHours: 'warning',
  budgetExhausted: 'warning',
  denied: 'warning',
};

export function AccessBadge({ state }: { state: ProfileState }) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`family.states.${state}`)} tone={TONE_BY_STATE[state]} />;
}
