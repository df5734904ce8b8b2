export type DialingErrorCode = 'callthroughPinMissing' | 'dialerUnavailable' | 'internalNumber';
