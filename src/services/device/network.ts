import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkStateType } from 'expo-network';

import type { Network } from '../types';

// `isInternetReachable` is not used: on Android it is false on a LAN without internet.
export function createNetwork(): Network {
    return {
        fetch: (url, init) => fetch(url, init),
        isConnected: async () => (await getNetworkStateAsync()).isConnected === true,
        subscribe(onChange) {
            let previousType: NetworkStateType | undefined;
            const subscription = addNetworkStateListener(({ type, isConnected }) => {
                // Android repeats the state whenever a capability such as signal strength changes.
                if (type !== previousType) {
                    previousType = type;
                    onChange(isConnected === true);
                }
            });
            return () => subscription.remove();
        },
    };
}
