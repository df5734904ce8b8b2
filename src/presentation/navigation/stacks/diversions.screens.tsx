export const diversionsScreens = <></>;
