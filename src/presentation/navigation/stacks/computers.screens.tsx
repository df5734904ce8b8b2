export const computersScreens = <></>;
