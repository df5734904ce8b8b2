import { AppError } from '../../../domain/errors';
import type { Credentials, RouterDescription } from '../../../domain/routers/router';
import { parseFirmwareVersion } from '../../../domain/routers/router-support';
import type { PinnedHttpClient } from '../../http/pinned-http-client';
import { readText } from '../../http/reply';
import { SERVICE_TYPE_PREFIX } from '../client/soap';
import { findChild, findChildren, getText, parseXml, type XmlElement } from '../client/xml';

function listServices(device: XmlElement | undefined): XmlElement[] {
  const nestedDevices = findChildren(findChild(device, 'deviceList'), 'device');
  return [
    ...findChildren(findChild(device, 'serviceList'), 'service'),
    ...nestedDevices.flatMap(listServices),
  ];
}

/** `firmware` is empty when neither the description nor `serverHeader` has a version. */
export function parseDescription(xml: string, serverHeader = ''): RouterDescription {
  const root = parseXml(xml, 'root');
  const device = findChild(root, 'device');
  const udn = getText(device, 'UDN');
  if (!udn) {
    throw new AppError('unexpectedReply', 'Description has no UDN');
  }
  // Old firmware has no systemVersion. Its Server header ends with the version.
  const version =
    getText(root, 'systemVersion', 'Display') || (serverHeader.split(' ').at(-1) ?? '');
  return {
    udn,
    model: getText(device, 'modelName'),
    firmware: parseFirmwareVersion(version) ?? '',
    controlUrls: Object.fromEntries(
      listServices(device).map(service => [
        getText(service, 'serviceType').replace(SERVICE_TYPE_PREFIX, ''),
        getText(service, 'controlURL'),
      ]),
    ),
  };
}

/** `credentials` are used only if the router answers with a challenge, as remote access can. */
export async function fetchDescription(
  http: PinnedHttpClient,
  pathPrefix = '',
  credentials?: Credentials,
): Promise<RouterDescription> {
  const reply = await http.request({
    kind: 'read',
    url: `${pathPrefix}/tr64desc.xml`,
    auth: credentials,
  });
  const { server } = reply.headers;
  return parseDescription(readText(reply), typeof server === 'string' ? server : undefined);
}

export function parseBoxInfoFirmware(xml: string): string {
  return parseFirmwareVersion(getText(parseXml(xml, 'BoxInfo'), 'Version')) ?? '';
}

/** Reads the firmware version from the web UI port, which needs no login. */
export async function fetchBoxInfoFirmware(webHttp: PinnedHttpClient): Promise<string> {
  return parseBoxInfoFirmware(
    readText(await webHttp.request({ kind: 'read', url: '/jason_boxinfo.xml' })),
  );
}
