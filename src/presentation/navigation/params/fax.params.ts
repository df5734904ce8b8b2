export type FaxParams = {
  Faxes: undefined;
  FaxViewer: { faxId: string };
  FaxCompose: undefined;
  FaxPreview: { uri: string; pageNumber: number };
};
