import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { CredentialStore } from '../../domain/platform/storage';

export const nativeCredentialStore: CredentialStore = {
  async read(key) {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : undefined;
  },

  async write(key, secret) {
    // These options let a background poll read the secret while the phone is locked.
    const result = await setGenericPassword('boxline', secret, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('Keychain refused the write');
    }
  },

  async remove(key) {
    await resetGenericPassword({ service: key });
  },

  listKeys: () => getAllGenericPasswordServices(),
};
