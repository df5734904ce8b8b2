export type ParentalControlParams = {
  Family: undefined;
  FamilyDevice: { mac: string };
  FamilyDevices: undefined;
  FilterLists: undefined;
  NewProfile: undefined;
  Profile: { profileId: string };
  ProfileAssignment: { profileId: string };
  Tickets: undefined;
};
