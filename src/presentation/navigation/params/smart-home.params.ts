export type SmartHomeParams = { SmartHome: undefined };
