export const widgetsScreens = <></>;
