import { normalizePhoneNumber, toDomesticDigits } from '../phone-number';
import type { Region } from '../routers/region';

/** Both phone apps wait two to three seconds for a comma, and send what follows as tones. */
const PAUSE = ',';
const WITHHOLD_NUMBER_CODE = '*31#';
const END_OF_NUMBER = '#';

/** True for `**610` and other router codes. A mobile network would run them as its own codes. */
export function isRouterCode(number: string): boolean {
  return /[*#]/.test(number);
}

/** True for 110, 112, 144, 999 and the like, which are routed by the location of the line. */
export function isEmergencyNumber(number: string): boolean {
  return /^[19]\d\d$/.test(number);
}

export function createCallthroughDialString(
  { accessNumber, pin, showLandline }: { accessNumber: string; pin: string; showLandline: boolean },
  targetNumber: string,
  region: Region,
): string {
  return [
    normalizePhoneNumber(accessNumber, region),
    PAUSE + PAUSE,
    pin,
    PAUSE,
    // Before the access number, the code would hide this phone from the router's list of allowed callers.
    showLandline ? '' : WITHHOLD_NUMBER_CODE,
    // There is no tone for a plus sign.
    toDomesticDigits(targetNumber, region),
    END_OF_NUMBER,
  ].join('');
}

/** An unescaped `#` would start the URL's fragment. */
export function createTelUrl(dialString: string): string {
  return `tel:${dialString.replace(/#/g, '%23')}`;
}
