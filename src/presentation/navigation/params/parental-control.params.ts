export type ParentalControlParams = { Family: undefined };
