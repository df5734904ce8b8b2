import { AppError, SoapFaultError } from '../../../domain/errors';
import { escapeXml, findChild, getFields, parseXml } from './xml';

export const SERVICE_TYPE_PREFIX = 'urn:dslforum-org:service:';

export interface SoapAction<Input extends string = string, Output extends string = string> {
  /** The service name without its instance number: `Hosts`. */
  service: string;
  name: string;
  kind: 'read' | 'write';
  inputs?: readonly Input[];
  /** The output arguments that the app reads. */
  outputs?: readonly Output[];
}

export type SoapArguments<Input extends string> = Record<Input, string | number | boolean>;

/** Declares an action in an `*.actions.ts` file, where `check:captures` compares it with the SCPD. */
export function defineAction<
  const Input extends string = never,
  const Output extends string = never,
>(action: SoapAction<Input, Output>): SoapAction<Input, Output> {
  return action;
}

export function createEnvelope(
  serviceType: string,
  actionName: string,
  args: SoapArguments<string>,
  secondFactorToken?: string,
): string {
  const argumentElements = Object.entries(args).map(([name, value]) => {
    const text = typeof value === 'string' ? escapeXml(value) : Number(value);
    return `<${name}>${text}</${name}>`;
  });
  const header = secondFactorToken
    ? `<s:Header><avm:token xmlns:avm="avm.de" s:mustUnderstand="1">${escapeXml(secondFactorToken)}</avm:token></s:Header>`
    : '';
  return (
    '<?xml version="1.0" encoding="utf-8"?>' +
    '<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/">' +
    `${header}<s:Body><u:${actionName} xmlns:u="${serviceType}">${argumentElements.join('')}</u:${actionName}></s:Body>` +
    '</s:Envelope>'
  );
}

/** Throws a `SoapFaultError` for a fault. An output that this firmware lacks is an empty string. */
export function parseEnvelope<Output extends string>(
  xml: string,
  action: SoapAction<string, Output>,
): Record<Output, string> {
  const body = findChild(parseXml(xml, 'Envelope'), 'Body');
  const fault = findChild(body, 'Fault');
  if (fault) {
    const { errorCode = '0', errorDescription = '' } = getFields(
      findChild(fault, 'detail', 'UPnPError'),
    );
    throw new SoapFaultError(Number(errorCode), errorDescription);
  }
  const response = findChild(body, `${action.name}Response`);
  if (!response) {
    throw new AppError('unexpectedReply', `Envelope has no ${action.name}Response element`);
  }
  const fields = getFields(response);
  const outputs = (action.outputs ?? []).map(name => [name, fields[name] ?? '']);
  return Object.fromEntries(outputs) as Record<Output, string>;
}
