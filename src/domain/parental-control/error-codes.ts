export type FamilyErrorCode =
  | 'deviceAddressMissing'
  | 'deviceNameAmbiguous'
  | 'deviceNotRestrictable'
  | 'duplicateFilterEntry'
  | 'duplicateProfileName'
  | 'extraTimeUnavailable'
  | 'filterListFull'
  | 'noTicketLeft'
  | 'unexpectedProfileForm';
