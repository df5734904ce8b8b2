import type { CallthroughConfig } from '../../../domain/dialing/callthrough';
import {
  createCallthroughDialString,
  createTelUrl,
  isRouterCode,
} from '../../../domain/dialing/dial-string';
import { AppError } from '../../../domain/errors';
import { normalizePhoneNumber } from '../../../domain/phone-number';
import type { AppContext } from '../../app-context';
import { regionQuery } from '../../queries/region.query';
import { readSecret } from '../app/secrets.service';
import { recordCallback } from '../phonebook/caller-lookup.service';

function openDialer({ platform }: AppContext, dialString: string): Promise<void> {
  return platform.urlOpener.openUrl(createTelUrl(dialString)).catch(() => {
    // The system's own message quotes the URL, which holds the number and the PIN.
    throw new AppError('dialerUnavailable', 'System did not open the tel: URL');
  });
}

export async function placeDirectCall(
  app: AppContext,
  routerId: string,
  number: string,
): Promise<void> {
  if (isRouterCode(number)) {
    throw new AppError('internalNumber', 'number must not contain * or #');
  }
  await openDialer(app, normalizePhoneNumber(number, regionQuery.getData(app, routerId) ?? {}));
  await recordCallback(app, routerId, number);
}

/** Uses the mobile network only, so it works while the router is out of reach. */
export async function placeCallthroughCall(
  app: AppContext,
  { config, number }: { config: CallthroughConfig; number: string },
): Promise<void> {
  const pin = await readSecret(app.platform, config.pinRef);
  if (pin === undefined) {
    throw new AppError('callthroughPinMissing', 'Keychain has no entry for pinRef');
  }
  const region = regionQuery.getData(app, config.routerId) ?? {};
  await openDialer(app, createCallthroughDialString({ ...config, pin }, number, region));
}
