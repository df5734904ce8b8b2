import { AppError, SoapFaultError } from '../domain/errors';
import { createI18n } from './create-i18n';
import { describeError } from './describe-error';

test.each([
  [600, 'Der Router hat das abgelehnt, weil er einen der Werte nicht annimmt (Code 600).'],
  [
    714,
    'Der Router hat das abgelehnt, weil der Eintrag fehlt oder sich nicht ändern lässt (Code 714). Aktualisiere die Liste.',
  ],
  [
    820,
    'Der Router hat das abgelehnt (Code 820). Versuche es erneut oder in der Router-Oberfläche.',
  ],
])('translates the cause of SOAP fault %i', async (faultCode, expectedText) => {
  const { t } = await createI18n('de');

  expect(describeError(t, new SoapFaultError(faultCode, 'EnglishIdentifier'))).toBe(expectedText);
});

test('quotes a reason that the router has written for users', async () => {
  const { t } = await createI18n('en');
  const error = new AppError('routerRefused', 'Upload failed', { reason: 'Datei zu groß' });

  expect(describeError(t, error)).toBe('The router refused this. It reports: “Datei zu groß”');
});

test('hides the message of an unexpected error', async () => {
  const { t } = await createI18n('en');

  expect(describeError(t, new TypeError('x is undefined'))).toBe(
    'Something went wrong. Try again.',
  );
});
