import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { TOKEN_KEY, type TokenStore } from './tokenStore';

/** The iOS keychain outlives an uninstall. This mark does not, so it tells a leftover token. */
const INSTALL_KEY = 'nightlife.installed';
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const tokenStorage: TokenStore = {
  async read() {
    if ((await AsyncStorage.getItem(INSTALL_KEY)) === null) await tokenStorage.write(null);
    return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN);
  },

  async write(token) {
    if (token === null) await SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN);
    else await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN);
    await AsyncStorage.setItem(INSTALL_KEY, 'yes');
  },
};
