export const faxScreens = <></>;
