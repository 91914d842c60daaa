import { Appearance, TextInput } from 'react-native';

import { createBrowserSharing } from './browser/sharing';
import { openBrowserStorage } from './browser/storage';
import { emulateTextScale } from './browser/text-scale';
import type { FakeDialogs } from './fakes/dialogs';
import { createFakeServices } from './fakes/services';
import type { FaultStore } from './faults';

// `BottomSheetTextInput` calls this on blur, and react-native-web has only its deprecated name.
Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// react-native-web has no native alerts or keyboard to restyle, and lacks this function.
Object.assign(Appearance, { setColorScheme: () => {} });

emulateTextScale(Number(new URLSearchParams(window.location.search).get('textScale') ?? 1));

function pickCsvText(): Promise<string | null> {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.csv' });
    return new Promise((resolve) => {
        input.onchange = () => resolve(input.files?.[0].text() ?? null);
        input.oncancel = () => resolve(null);
        input.click();
    });
}

/** Fakes for every service, with the data kept in IndexedDB. */
export async function openBrowserRuntime(faults: FaultStore, dialogs: FakeDialogs) {
    const { stores, clearStorage } = await openBrowserStorage();
    const services = await createFakeServices({ ...stores, faults, dialogs });
    services.network.handleRequest = (url, init) => fetch(url, init);

    return {
        services: { ...services, sharing: createBrowserSharing(services.cache) },
        pickCsvText,
        async resetData() {
            await clearStorage();
            window.location.assign('/');
        },
    };
}
