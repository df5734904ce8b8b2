import { SAMPLE_LOGIN } from '../sample-login';
import type { RouterCore } from './core/router-core';

export function installConnectionTriggers(core: RouterCore): void {
  const { triggers, network, accounts, faults, secondFactor, tr064 } = core;
  const { rights } = accounts.owner;
  triggers.set('Leave the home network', () => network.moveTo('away'));
  triggers.set('Connect by VPN', () => network.moveTo('vpn'));
  triggers.set('Return home', () => network.moveTo('home'));
  triggers.set('Change the certificate', () => core.changeCertificate());
  triggers.set('Renew the certificate', () => core.changeCertificate({ keepsKey: true }));
  triggers.set('Refuse the login', () => {
    accounts.owner.password = 'changed';
    core.expireSessions();
  });
  triggers.set('Lock logins for 30 s', () => accounts.lockLogins(30));
  triggers.set('Revoke all rights', () => (accounts.owner.rights = ['NAS']));
  triggers.set('Disable app access', () => (tr064.isAppAccessEnabled = false));
  triggers.set('Refuse the next request', () => faults.inject('*', { soapFault: 501 }, 1));
  triggers.set('Demand the second factor', () => (secondFactor.isRequired = true));
  triggers.set('Press the router’s button', () => secondFactor.pressButton());
  triggers.set('Add 800 ms latency', () => (faults.latencyMs = 800));
  triggers.set('Go silent', () => faults.inject('*', 'silence'));
  triggers.set('Restart', () => core.restart());
  triggers.set('End all faults', () => {
    faults.clear();
    faults.latencyMs = 0;
    accounts.lockLogins(0);
    Object.assign(accounts.owner, SAMPLE_LOGIN, { rights });
    tr064.isAppAccessEnabled = true;
    secondFactor.isRequired = false;
  });
}
