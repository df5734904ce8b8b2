export type SmartHomeParams = { SmartHome: undefined; SmartDevice: { ain: string } };
