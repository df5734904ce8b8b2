import {
  dialNumber,
  fetchDialHelper,
  selectHomePhone,
  stopDialing,
} from '../../data/router/telephony/dial-helper.api';
import { dialHelperSchema } from '../../domain/dialing/dial-helper';
import { toDomesticDigits } from '../../domain/phone-number';
import type { AppContext } from '../app-context';
import { regionQuery } from './region.query';
import { defineRouterQuery } from './router-query';

export const dialHelperQuery = defineRouterQuery({
  name: 'dial-helper',
  fetchData: fetchDialHelper,
  cacheSchema: dialHelperSchema,
  // Phones rarely change, and reading them takes one request each.
  staleTimeMs: 3600_000,
});

/** Lets the router dial `number` and connect the call to a home phone. */
export function placeHomePhoneCall(
  app: AppContext,
  routerId: string,
  { phoneId, number }: { phoneId: string; number: string },
): Promise<void> {
  return app.connections.runOperation(routerId, async client => {
    await selectHomePhone(client, phoneId);
    await dialHelperQuery.setData(app, routerId, helper => ({
      ...helper,
      selectedPhoneId: phoneId,
    }));
    await dialNumber(client, toDomesticDigits(number, regionQuery.getData(app, routerId) ?? {}));
  });
}

export function cancelHomePhoneCall(app: AppContext, routerId: string): Promise<void> {
  return app.connections.runOperation(routerId, stopDialing);
}
