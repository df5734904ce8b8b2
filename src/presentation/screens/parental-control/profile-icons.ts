import type { ProfileSummary } from '../../../domain/parental-control/profile';
import type { IconName } from '../../components/Icon';

export const ICON_BY_PROFILE_KIND: Record<ProfileSummary['kind'], IconName> = {
  standard: 'home',
  guest: 'group',
  unrestricted: 'all-inclusive',
  personal: 'person',
};
