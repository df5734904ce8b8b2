/** Control URL suffixes by service. A name that ends in `#` takes the instance number. */
const CONTROL_NAMES = {
  DeviceConfig: 'deviceconfig',
  DeviceInfo: 'deviceinfo',
  Hosts: 'hosts',
  LANConfigSecurity: 'lanconfigsecurity',
  Layer3Forwarding: 'layer3forwarding',
  Time: 'time',
  WANCommonInterfaceConfig: 'wancommonifconfig#',
  WANIPConnection: 'wanipconnection#',
  WANPPPConnection: 'wanpppconn#',
  WLANConfiguration: 'wlanconfig#',
  'X_AVM-DE_Auth': 'x_auth',
  'X_AVM-DE_Homeauto': 'x_homeauto',
  'X_AVM-DE_HostFilter': 'x_hostfilter',
  'X_AVM-DE_MyFritz': 'x_myfritz',
  'X_AVM-DE_OnTel': 'x_contact',
  'X_AVM-DE_RemoteAccess': 'x_remote',
  'X_AVM-DE_TAM': 'x_tam',
  X_VoIP: 'x_voip',
};

/** A service with its instance number, such as `WLANConfiguration:2`. */
export type ServiceId = `${keyof typeof CONTROL_NAMES}:${number}`;

export function getControlUrl(serviceId: ServiceId): string {
  const [name, instance] = serviceId.split(':') as [keyof typeof CONTROL_NAMES, string];
  return `/upnp/control/${CONTROL_NAMES[name].replace('#', instance)}`;
}

export function getServiceType(serviceId: ServiceId): string {
  return `urn:dslforum-org:service:${serviceId}`;
}
