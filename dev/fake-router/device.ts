import { createHash } from 'node:crypto';
import { format } from 'date-fns/format';
import { createJsonReply, createXmlReply } from './core/http';
import { REMOTE_PORT, type RouterCore } from './core/router-core';
import { SAMPLE_TOTP_CODE } from './core/second-factor';
import { getControlUrl, getServiceType, type ServiceId } from './core/services';
import { renderFields } from './core/xml';

function renderServiceList(serviceIds: ServiceId[]): string {
  const services = serviceIds.map(
    id =>
      `<service>${renderFields({ serviceType: getServiceType(id), controlURL: getControlUrl(id) })}</service>`,
  );
  return `<serviceList>${services.join('\n')}</serviceList>`;
}

function renderDescription({ profile, options, tr064 }: RouterCore): string {
  const [Major, Minor, Patch] = profile.firmware.split('.').map(Number);
  const mac = createHash('md5').update(options.remoteHost).digest('hex').slice(0, 12);
  const isNested = (id: ServiceId) => /^(WAN|WLAN|Hosts)/.test(id);
  const serviceIds = [...tr064.serviceIds];
  return `<root xmlns="urn:dslforum-org:device-1-0">
<systemVersion>${renderFields({ Major, Minor, Patch, Display: profile.firmware })}</systemVersion>
<device>${renderFields({ friendlyName: 'lindenweg', modelName: profile.model, UDN: `uuid:739f2409-bccb-40e7-8e6c-${mac}` })}
${renderServiceList(serviceIds.filter(id => !isNested(id)))}
<deviceList><device>${renderFields({ modelName: `LAN - ${profile.model}`, UDN: `uuid:75802409-bccb-40e7-8e6b-${mac}` })}
${renderServiceList(serviceIds.filter(isNested))}</device></deviceList></device></root>`;
}

function installIdentification(core: RouterCore): void {
  const { tr064, accounts } = core;
  tr064.addPublicDocument('/tr64desc.xml', request =>
    request.listener === 'remote' && !tr064.digest.verifyRequest(request)
      ? tr064.digest.createChallenge()
      : createXmlReply(renderDescription(core)),
  );
  tr064.addAction('DeviceInfo:1', 'GetSecurityPort', {
    right: 'none',
    handleAction: () => ({ NewSecurityPort: 49443 }),
  });
  tr064.addAction('DeviceInfo:1', 'GetInfo', {
    right: 'BoxAdmin',
    handleAction: () => ({
      NewModelName: core.profile.model,
      NewSoftwareVersion: core.profile.firmware,
    }),
  });
  tr064.addAction('DeviceConfig:1', 'X_AVM-DE_CreateUrlSID', {
    right: 'any',
    handleAction: () => ({ 'NewX_AVM-DE_UrlSID': `sid=${tr064.createUrlSid()}` }),
  });
  tr064.addAction('LANConfigSecurity:1', 'X_AVM-DE_GetCurrentUser', {
    right: 'any',
    handleAction: (_args, { user }) => ({ 'NewX_AVM-DE_CurrentUsername': user?.username }),
  });
  if (core.profile.osVersion >= 7.24) {
    tr064.addAction('LANConfigSecurity:1', 'X_AVM-DE_GetUserList', {
      right: 'none',
      handleAction() {
        const users = accounts.users.map(
          user =>
            `<Username last_user="${Number(user === accounts.owner)}">${user.username}</Username>`,
        );
        return { 'NewX_AVM-DE_UserList': `<List>${users.join('')}</List>` };
      },
    });
  }
}

function installSettings({ tr064, options }: RouterCore): void {
  tr064.addAction('X_AVM-DE_RemoteAccess:1', 'GetInfo', {
    right: 'BoxAdmin',
    handleAction: () => ({ NewEnabled: true, NewPort: REMOTE_PORT }),
  });
  tr064.addAction('X_AVM-DE_MyFritz:1', 'GetInfo', {
    right: 'BoxAdmin',
    handleAction: () => ({
      NewEnabled: true,
      NewDynDNSName: options.remoteHost,
      NewPort: REMOTE_PORT,
    }),
  });
  tr064.addAction('Time:1', 'GetInfo', {
    right: 'any',
    handleAction: () => ({ NewCurrentLocalTime: format(Date.now(), "yyyy-MM-dd'T'HH:mm:ssxxx") }),
  });
  tr064.addAction('X_VoIP:1', 'X_AVM-DE_GetVoIPCommonCountryCode', {
    right: 'Phone',
    handleAction: () => ({ 'NewX_AVM-DE_LKZ': '49', 'NewX_AVM-DE_LKZPrefix': '00' }),
  });
  tr064.addAction('X_VoIP:1', 'X_AVM-DE_GetVoIPCommonAreaCode', {
    right: 'Phone',
    handleAction: () => ({ 'NewX_AVM-DE_OKZ': '30', 'NewX_AVM-DE_OKZPrefix': '0' }),
  });
}

function installSecondFactor({ tr064, web, secondFactor }: RouterCore): void {
  tr064.addAction('X_AVM-DE_Auth:1', 'SetConfig', {
    right: 'any',
    inputs: ['NewAction'],
    handleAction({ NewAction }) {
      if (NewAction === 'start') {
        secondFactor.start();
      } else {
        secondFactor.stop();
      }
      return {
        NewToken: secondFactor.token,
        NewState: secondFactor.state,
        NewMethods: 'button,dtmf;*14711',
      };
    },
  });
  tr064.addAction('X_AVM-DE_Auth:1', 'GetState', {
    right: 'any',
    handleAction: () => ({ NewState: secondFactor.state }),
  });
  web.addRoute('/twofactor.lua', {
    right: 'any',
    handleRequest({ fields }) {
      if (fields.has('tfa_start')) {
        secondFactor.start();
        return createJsonReply({ state: 'button,dtmf;4711' });
      }
      if (fields.has('tfa_cancel')) {
        secondFactor.stop();
      }
      if (fields.get('tfa_googleauth') === SAMPLE_TOTP_CODE) {
        secondFactor.pressButton();
      }
      const { state } = secondFactor;
      return createJsonReply(
        fields.has('tfa_googleauth')
          ? { err: Number(state !== 'authenticated') }
          : { done: state !== 'waitingforauth', active: state !== 'stopped' },
      );
    },
  });
}

/** What every router offers: its description, users, basic settings and the second factor. */
export function installDevice(core: RouterCore): void {
  installIdentification(core);
  installSettings(core);
  installSecondFactor(core);
}
