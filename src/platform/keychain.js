import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'com.yardmark.app.session';
const TOKEN_SAVED_KEY = 'hasSavedToken';

// The iOS keychain survives an uninstall and this database does not, so a token
// without TOKEN_SAVED_KEY belongs to a previous installation.
const installationStorage = createAsyncStorage('installation');

const clearToken = async () => {
  await installationStorage.removeItem(TOKEN_SAVED_KEY);
  await resetGenericPassword({ service: SERVICE });
};

const readToken = async () => {
  if (!(await installationStorage.getItem(TOKEN_SAVED_KEY))) {
    await clearToken();
    return null;
  }
  const credentials = await getGenericPassword({ service: SERVICE });
  return credentials ? credentials.password : null;
};

const saveToken = async token => {
  const result = await setGenericPassword('token', token, {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`Keychain write failed for service ${SERVICE}`);
  }
  await installationStorage.setItem(TOKEN_SAVED_KEY, 'true');
};

export const keychain = { readToken, saveToken, clearToken };
