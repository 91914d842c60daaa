import '@/theme/unistyles';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProvider } from '@/screens/startup';
import type { Services } from '@/services/types';

const routes = require.context('./routes');

/** The whole app, on the services that an entry point hands in. */
export function createAppRoot(createServices: () => Promise<Services>) {
    void preventAutoHideAsync();
    return function AppRoot() {
        return (
            <AppProvider createServices={createServices}>
                <ExpoRoot context={routes} />
            </AppProvider>
        );
    };
}
