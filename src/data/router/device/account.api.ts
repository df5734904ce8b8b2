import { hasErrorCode, ignoreRefusal } from '../../../domain/errors';
import { parseHostAddress, parsePort } from '../../../domain/routers/host-address';
import {
  GET_CURRENT_USER,
  GET_DEVICE_INFO,
  GET_MYFRITZ_INFO,
  GET_REMOTE_ACCESS_INFO,
  GET_USER_LIST,
} from '../actions/device.actions';
import type { Tr064Client } from '../client/tr064-client';
import { findChildren, getText, parseXml } from '../client/xml';

/** Lists the router's users, the last one to log in first. Empty on firmware before 2020. */
export async function fetchUsernames(tr064: Tr064Client): Promise<string[]> {
  const xml = (await ignoreRefusal(tr064.callAction(GET_USER_LIST, {})))?.['NewX_AVM-DE_UserList'];
  const users = xml ? findChildren(parseXml(xml, 'List'), 'Username') : [];
  const lastUsers = users.filter(user => user.attributes.last_user === '1');
  return [...new Set([...lastUsers, ...users])].map(user => getText(user));
}

/** Rejects unless the router accepts the client's credentials. */
export async function verifyCredentials(tr064: Tr064Client): Promise<void> {
  try {
    await tr064.callAction(GET_CURRENT_USER, {});
  } catch (error) {
    if (!hasErrorCode(error, 'featureUnavailable')) {
      throw error;
    }
    // On firmware before 2012, a missing right for GetInfo still proves the password.
    await ignoreRefusal(tr064.callAction(GET_DEVICE_INFO, {}));
  }
}

export interface RemoteAccess {
  /** The MyFRITZ! name, when access from the internet is enabled. */
  host?: string;
  httpsPort?: number;
}

export async function fetchRemoteAccess(tr064: Tr064Client): Promise<RemoteAccess> {
  const access = await ignoreRefusal(tr064.callAction(GET_REMOTE_ACCESS_INFO, {}));
  const myFritz =
    access?.NewEnabled === '1'
      ? await ignoreRefusal(tr064.callAction(GET_MYFRITZ_INFO, {}))
      : undefined;
  return {
    host: myFritz?.NewEnabled === '1' ? parseHostAddress(myFritz.NewDynDNSName)?.host : undefined,
    httpsPort: access && parsePort(access.NewPort),
  };
}
