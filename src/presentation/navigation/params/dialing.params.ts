export type DialingParams = {
  Callthrough: undefined;
  CallthroughTest: undefined;
  DialHelper: { number: string; name?: string };
  DialNumber: undefined;
};
