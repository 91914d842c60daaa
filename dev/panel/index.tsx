import '@/theme/unistyles';

import { useState } from 'react';
import { View } from 'react-native';

import { createAppRoot } from '@/root';
import type { Services } from '@/services/types';

import type { DevEnvironment } from '../environment';
import { DevPanel } from './dev-panel';
import type { LaunchFault } from './dev-panel';
import { DialogHost } from './dialog-host';

function throwInjectedFault(): never {
    throw new Error('Fault injected from the dev panel.');
}

/** The app on the dev environment's services, with the dev panel above it. */
export function createDevRoot(environment: DevEnvironment) {
    let launchFault: LaunchFault | undefined;

    const AppRoot = createAppRoot(async (): Promise<Services> => {
        const fault = launchFault;
        launchFault = undefined;
        const services =
            fault === 'startup' ? throwInjectedFault() : await environment.createServices();
        // Settings are read during render, so a store that throws gives a render error.
        const brokenStore = { getString: throwInjectedFault, set: () => {} };
        return fault === 'render' ? { ...services, keyValueStore: brokenStore } : services;
    });
    const setLaunchFault = (fault?: LaunchFault) => (launchFault = fault);

    return function DevRoot() {
        const [launchCount, setLaunchCount] = useState(0);
        const restartApp = (fault?: LaunchFault) => {
            setLaunchFault(fault);
            setLaunchCount((count) => count + 1);
        };
        return (
            <View style={{ flex: 1 }}>
                <AppRoot key={launchCount} />
                <DevPanel environment={environment} onRestart={restartApp} />
                {environment.dialogs && <DialogHost dialogs={environment.dialogs} />}
            </View>
        );
    };
}
