import { parseDescription } from './description.api';

const DESCRIPTION = `<root><device><modelName>FRITZ!Box 7490</modelName><UDN>uuid:1</UDN>
<deviceList><device><modelName>LAN</modelName><serviceList><service>
<serviceType>urn:dslforum-org:service:Hosts:1</serviceType><controlURL>/upnp/control/hosts</controlURL>
</service></serviceList></device></deviceList></device></root>`;

test('lists the services of nested devices', () => {
  expect(parseDescription(DESCRIPTION).controlUrls).toEqual({ 'Hosts:1': '/upnp/control/hosts' });
});

test('takes the firmware from the Server header when systemVersion is absent', () => {
  expect(parseDescription(DESCRIPTION, 'box UPnP/1.0 AVM FRITZ!Box 7490 113.06.60').firmware).toBe(
    '6.60',
  );
});
