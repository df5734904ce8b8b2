export type FaxParams = {
  Faxes: undefined;
  FaxViewer: { faxId: string };
};
