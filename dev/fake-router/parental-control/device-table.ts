import { createJsonReply, createReply } from '../core/http';
import type { RouterCore } from '../core/router-core';
import { escapeText } from '../core/xml';
import type { FakeHost } from '../hosts/sample-hosts';
import type { FakeFamily } from './family-state';

/** The web UI's device pages, which firmware before 8.20 needs in place of TR-064. */
export function installDeviceTable({ web, profile }: RouterCore, family: FakeFamily): void {
  let writeCount = 0;
  const listHosts = () => family.hosts.entries.filter(host => host.mac);
  const getHostNumber = (host: FakeHost) => parseInt(host.mac.replaceAll(':', '').slice(-4), 16);
  const getLanUid = (host: FakeHost) => `landevice${getHostNumber(host)}`;

  /** A restricted device has a `user<n>` UID, whose number changes with every write. */
  function getRowUid(host: FakeHost): string {
    const isRestricted = host.isBlocked || host.profileId !== 'filtprof1';
    return isRestricted ? `user${getHostNumber(host) + writeCount * 10_000}` : getLanUid(host);
  }

  function renderRow(host: FakeHost): string {
    const uid = getRowUid(host);
    const options = family.profiles
      .filter(({ id }) => id !== 'filtprof2')
      .map(
        ({ id, name }) =>
          `<option value="${id}"${id === host.profileId ? ' selected' : ''}>${escapeText(name)}</option>`,
      );
    return (
      `<tr><td class="name" title="${escapeText(host.name)}"><span>${escapeText(host.name)}</span></td>` +
      `<td class="block"><a class="js-device-block" data-blocked="${host.isBlocked}" data-uid="${uid}"></a></td>` +
      `<td class="profile"><select name="profile:${uid}">${options.join('')}</select></td></tr>`
    );
  }

  function handleTableRequest(fields: URLSearchParams, acceptsAssignments: boolean) {
    const hosts = listHosts().filter(host => !host.isGuest);
    for (const host of hosts) {
      const uid = getRowUid(host);
      if (fields.get('toBeBlocked') === uid) {
        family.setBlocked(host, fields.get('blocked') === 'true');
      }
      if (acceptsAssignments && fields.has('apply')) {
        family.assignProfile(host, fields.get(`profile:${uid}`) ?? host.profileId);
      }
    }
    writeCount += Number(fields.has('toBeBlocked') || fields.has('apply'));
    return createReply(
      'text/html',
      `<table id="uiDevices">${hosts.map(renderRow).join('')}</table>`,
    );
  }

  const usesPagePath = profile.osVersion < 7.2;
  web.addPage('kidLis', {
    right: 'BoxAdmin',
    handleRequest: ({ fields }) =>
      handleTableRequest(fields, !usesPagePath && fields.has('editProfiles')),
  });
  if (usesPagePath) {
    web.addPage('/internet/kids_userlist.lua', {
      right: 'BoxAdmin',
      handleRequest: ({ fields }) => handleTableRequest(fields, true),
    });
  }
  web.addPage('netDev', {
    right: 'BoxAdmin',
    handleRequest() {
      const listDevices = (isActive: boolean) =>
        listHosts()
          .filter(host => host.isActive === isActive)
          .map(host => ({
            UID: getLanUid(host),
            mac: host.mac,
            name: host.name,
            ipv4: { ip: host.ip },
          }));
      return createJsonReply({
        pid: 'netDev',
        data: { active: listDevices(true), passive: listDevices(false) },
      });
    },
  });
  web.addPage('edit_device', {
    right: 'BoxAdmin',
    handleRequest({ fields }) {
      const host = listHosts().find(candidate => getLanUid(candidate) === fields.get('dev'));
      const kisi = host && {
        isDeviceBlocked: host.isBlocked,
        profiles: { selected: host.profileId },
      };
      return createJsonReply({
        pid: 'edit_device',
        data: { vars: { dev: { netAccess: { kisi } } } },
      });
    },
  });
}
