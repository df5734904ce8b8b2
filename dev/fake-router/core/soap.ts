import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { createXmlReply, type FakeReply } from './http';
import { renderFields } from './xml';

const FAULT_DESCRIPTIONS: Record<number, string> = {
  401: 'Invalid Action',
  402: 'Invalid Args',
  501: 'Action Failed',
  502: 'XML error',
  600: 'Argument Value Invalid',
  606: 'Action Not Authorized',
  707: 'DisconnectInProgress',
  713: 'SpecifiedArrayIndexInvalid',
  714: 'NoSuchEntryInArray',
  820: 'Internal Error',
  866: 'second factor authentication required',
  867: 'second factor authentication blocked',
  868: 'second factor authentication busy',
};

/** Thrown by an action handler to answer with a UPnP fault. */
export class SoapFault extends Error {
  constructor(readonly code: number) {
    super(`Fault ${code}`);
  }
}

export function createEnvelopeReply(content: string, status = 200): FakeReply {
  return createXmlReply(
    `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/">\n<s:Body>\n${content}\n</s:Body>\n</s:Envelope>`,
    status,
  );
}

export function createFaultReply(errorCode: number): FakeReply {
  const detail = renderFields({
    errorCode,
    errorDescription: FAULT_DESCRIPTIONS[errorCode] ?? 'Action Failed',
  });
  return createEnvelopeReply(
    `<s:Fault><faultcode>s:Client</faultcode><faultstring>UPnPError</faultstring><detail><UPnPError xmlns="urn:dslforum-org:control-1-0">${detail}</UPnPError></detail></s:Fault>`,
    500,
  );
}

/** A strict parser that shares nothing with the app's. Malformed XML is fault 502. */
export function parseXmlDocument(xml: string) {
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, 'text/xml');
  } catch {
    throw new SoapFault(502);
  }
}

export function parseSoapRequest(xml: string, serviceType: string, actionName: string) {
  const document = parseXmlDocument(xml);
  const action = document.getElementsByTagNameNS(serviceType, actionName)[0];
  if (!action) {
    throw new SoapFault(401);
  }
  return {
    args: Object.fromEntries(
      [...action.getElementsByTagName('*')].map(element => [
        element.tagName,
        element.textContent ?? '',
      ]),
    ),
    token: document.getElementsByTagNameNS('avm.de', 'token')[0]?.textContent,
  };
}
