export const dialingScreens = <></>;
