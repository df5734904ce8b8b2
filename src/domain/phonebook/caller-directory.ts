import type { CallEntry } from '../calls/call';
import { getLineType, normalizePhoneNumber } from '../phone-number';
import type { Region } from '../routers/region';
import type { RouterDateTime } from '../routers/router-time';
import type { BlockRule } from './block-rule';
import type { CallerInfo, CallerLookup } from './caller-lookup';
import { NumberIndex } from './number-index';
import {
  listContacts,
  type ContactNumber,
  type NumberType,
  type Phonebook,
  type PhonebookEntry,
} from './phonebook';

const TRUST_BY_REASON = {
  blocked: 'spam',
  premiumRate: 'spam',
  contact: 'trusted',
  called: 'trusted',
  refused: 'unknown',
  withheld: 'unknown',
  noEvidence: 'unknown',
} as const;

type TrustReason = keyof typeof TRUST_BY_REASON;
export type Trust = (typeof TRUST_BY_REASON)[TrustReason];

export interface CallerIdentity {
  name?: string;
  /** Present for a number in the phone book. */
  numberType?: NumberType;
  /** Looked up only for a number outside the phone book. */
  city?: string;
  isBlocked: boolean;
}

export interface CallerSources {
  region?: Region;
  phonebooks?: Phonebook[];
  blockRules?: BlockRule[];
  /** Newest first. */
  calls?: CallEntry[];
  /** When each normalised number was last called back from this phone, past the router. */
  callbackDates?: Record<string, RouterDateTime>;
  /** Absent while the lookup is turned off. */
  lookup?: CallerLookup;
}

type ContactMatch = ContactNumber & { contact: PhonebookEntry };

/** Answers every question about a number from data that is already on the phone. */
export class CallerDirectory {
  private readonly region: Region;
  private readonly contacts: NumberIndex<ContactMatch>;
  private readonly blockRules: NumberIndex<BlockRule>;
  private readonly calls: NumberIndex<CallEntry>;

  constructor(readonly sources: CallerSources) {
    const { region = {}, phonebooks = [], blockRules = [], calls = [] } = sources;
    const contactNumbers = listContacts(phonebooks).flatMap(contact =>
      contact.numbers.map(({ number, type }) => ({ number, type, contact })),
    );
    this.region = region;
    this.contacts = new NumberIndex(contactNumbers, region);
    this.blockRules = new NumberIndex(blockRules, region);
    this.calls = new NumberIndex(calls, region);
  }

  findContact(number: string): ContactMatch | undefined {
    return hasDigits(number) ? this.contacts.listMatches(number)[0] : undefined;
  }

  findBlockRule(number: string): BlockRule | undefined {
    return hasDigits(number) ? this.blockRules.listMatches(number)[0] : undefined;
  }

  /** The contact's name, or else the name that the router gave to an earlier call. */
  findName(number: string): string | undefined {
    const match = this.findContact(number);
    if (match || !this.sources.lookup || !hasDigits(number)) {
      return match?.contact.name;
    }
    return this.calls.listMatches(number).find(call => call.name)?.name;
  }

  /** A contact's current name replaces the name that the router stored with the call. */
  findCallName({ number, name }: CallEntry): string | undefined {
    return this.findContact(number)?.contact.name ?? name ?? this.findName(number);
  }

  /** Undefined while the lookup is off, for a short code, and when the lookup fails. */
  findInfo(number: string): CallerInfo | undefined {
    const normalized = normalizePhoneNumber(number, this.region);
    try {
      return normalized.startsWith('+') ? this.sources.lookup?.lookUpNumber(normalized) : undefined;
    } catch {
      return undefined;
    }
  }

  identifyCaller(number: string): CallerIdentity {
    const match = this.findContact(number);
    return {
      name: this.findName(number),
      numberType: match?.type,
      city: match ? undefined : this.findInfo(number)?.city,
      isBlocked: this.findBlockRule(number) !== undefined,
    };
  }

  rateTrust(number: string): { trust: Trust; reason: TrustReason } {
    const reason = this.findTrustReason(number);
    return { trust: TRUST_BY_REASON[reason], reason };
  }

  /** True for a missed call until the household calls or answers the caller, on any of their numbers. */
  isUnreturned({ type, number, date }: CallEntry): boolean {
    if (type !== 'missed' || !hasDigits(number)) {
      return false;
    }
    const otherNumbers = this.findContact(number)?.contact.numbers ?? [];
    return ![{ number }, ...otherNumbers].some(party => this.hasCallSince(party.number, date));
  }

  /** The router's times have no seconds, so a call in the same minute counts. */
  private hasCallSince(number: string, date: RouterDateTime): boolean {
    const latestCall = this.calls
      .listMatches(number)
      .find(call => call.deviceKind === 'phone' && ['outgoing', 'incoming'].includes(call.type));
    const callbackDate = this.sources.callbackDates?.[normalizePhoneNumber(number, this.region)];
    return [latestCall?.date, callbackDate].some(other => other !== undefined && other >= date);
  }

  private findTrustReason(number: string): TrustReason {
    if (!hasDigits(number)) {
      return 'withheld';
    }
    if (this.findBlockRule(number)) {
      return 'blocked';
    }
    const calls = this.calls.listMatches(number);
    // A router can refuse a whole phone book, which is how published spam lists are installed.
    const wasRefused = calls[0]?.type === 'blocked';
    if (this.findContact(number) && !wasRefused) {
      return 'contact';
    }
    if (getLineType(number, this.region) === 'premiumRate') {
      return 'premiumRate';
    }
    if (wasRefused) {
      return 'refused';
    }
    return calls.some(call => call.type === 'outgoing') ? 'called' : 'noEvidence';
  }
}

function hasDigits(number: string): boolean {
  return /\d/.test(number);
}
