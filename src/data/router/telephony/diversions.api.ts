import type { Diversion } from '../../../domain/diversions/diversion';
import { GET_DEFLECTIONS, SET_DEFLECTION_ENABLE } from '../actions/diversions.actions';
import type { RouterClient } from '../client/router-client';
import { findChildren, getFields, parseXml, type XmlElement } from '../client/xml';

const SCOPE_BY_TYPE: Record<string, Diversion['scope']> = {
  fromAll: 'all',
  toAny: 'all',
  fromAnonymous: 'withheld',
  fromNumber: 'fromNumber',
  fromPB: 'inPhonebook',
  fromNotInPhonebook: 'notInPhonebook',
  fromVIP: 'vip',
  fromNotVIP: 'notVip',
  toMSN: 'toOwnNumber',
  toVoIP: 'toOwnNumber',
  toPOTS: 'toAnalogLine',
};

const MODE_BY_NAME: Record<string, Diversion['mode']> = {
  eImmediately: 'immediately',
  eShortDelayed: 'shortDelay',
  eLongDelayed: 'longDelay',
  eDelayed: 'delay',
  eBusy: 'busy',
  eDelayedOrBusy: 'delayOrBusy',
  eParallelCall: 'parallel',
  eDirectCall: 'directCall',
  eBellBlockade: 'doNotDisturb',
  eVIP: 'vip',
  eNoSignal: 'noSignal',
  eOff: 'off',
};

/** Returns undefined for an item without a valid id, because it cannot be switched. */
function parseDiversion(item: XmlElement, routerId: string): Diversion | undefined {
  const fields = getFields(item);
  const {
    DeflectionId = '',
    Type = '',
    Number: number = '',
    DeflectionToNumber = '',
    Mode = '',
  } = fields;
  if (!/^\d+$/.test(DeflectionId)) {
    return undefined;
  }
  const socketNumber = /^fon(\d)$/.exec(Type)?.[1];
  return {
    id: Number(DeflectionId),
    routerId,
    signature: [Type, number, DeflectionToNumber, Mode, fields.Outgoing, fields.PhonebookID].join(
      '|',
    ),
    scope: socketNumber ? 'toPhoneSocket' : (SCOPE_BY_TYPE[Type] ?? 'unknown'),
    fromNumber: socketNumber ?? number,
    toNumber: DeflectionToNumber,
    mode: MODE_BY_NAME[Mode] ?? 'unknown',
    enabled: fields.Enable === '1',
  };
}

export function parseDiversions(xml: string, routerId: string): Diversion[] {
  return findChildren(parseXml(xml, 'List'), 'Item').flatMap(
    item => parseDiversion(item, routerId) ?? [],
  );
}

export async function fetchDiversions({ tr064, routerId }: RouterClient): Promise<Diversion[]> {
  const { NewDeflectionList } = await tr064.callAction(GET_DEFLECTIONS, {});
  return NewDeflectionList.trim() === '' ? [] : parseDiversions(NewDeflectionList, routerId);
}

export async function writeDiversionEnabled(
  { tr064 }: RouterClient,
  diversionId: number,
  enabled: boolean,
): Promise<void> {
  await tr064.callAction(SET_DEFLECTION_ENABLE, {
    NewDeflectionId: diversionId,
    NewEnable: enabled,
  });
}
