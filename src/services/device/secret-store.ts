import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '../types';

/** Keeps a secret out of the backups that restore to another iPhone. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createSecretStore(): SecretStore {
    return {
        getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
        setSecret: (key, value) =>
            value === null
                ? SecureStore.deleteItemAsync(key, OPTIONS)
                : SecureStore.setItemAsync(key, value, OPTIONS),
    };
}
