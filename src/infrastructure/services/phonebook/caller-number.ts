import { formatPhoneNumber } from '../../../domain/phone-number';
import type { AppContext } from '../../app-context';
import { regionQuery } from '../../queries/region.query';

/** Formats a number for any router. Screens of the active router have `useFormat` for this. */
export function formatCallerNumber(app: AppContext, routerId: string, number: string): string {
  return number
    ? formatPhoneNumber(number, regionQuery.getData(app, routerId) ?? {})
    : app.i18n.t('calls.withheld');
}
