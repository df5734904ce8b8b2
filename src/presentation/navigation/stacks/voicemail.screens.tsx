export const voicemailScreens = <></>;
