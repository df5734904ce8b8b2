export const phonebookScreens = <></>;
