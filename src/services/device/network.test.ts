import { Paths } from 'expo-file-system';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkState } from 'expo-network';

import { createFileStore } from './file-store';
import { createNetwork } from './network';

const mockStartRequest = jest.fn();

// Only the native half of expo/fetch is replaced, so its own multipart encoder runs.
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
    ExpoFetchModule: {
        NativeRequest: class {
            start = mockStartRequest;
        },
        NativeResponse: class {
            addListener() {}
        },
    },
}));
jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(),
    getNetworkStateAsync: jest.fn(),
}));

// Jest provides Node's FormData. A phone has React Native's, patched by Expo.
globalThis.FormData = jest
    .requireActual('expo/src/winter/FormData')
    .installFormDataPatch(jest.requireActual('react-native/Libraries/Network/FormData').default);

const LAN_STATE = { type: 'WIFI', isConnected: true, isInternetReachable: false } as NetworkState;
const NO_STATE = { type: 'NONE', isConnected: false, isInternetReachable: false } as NetworkState;

test('uploads a stored file as a multipart part with its name and type', async () => {
    const documents = createFileStore(Paths.document);
    await documents.writeText('recordings/S-001_walking.csv', 't,accX\n0,1\n');
    const body = new FormData();
    body.append('file', documents.getFormPart('recordings/S-001_walking.csv'));

    await createNetwork().fetch('http://localhost/', { method: 'POST', body, redirect: 'manual' });

    const [, init, bodyBytes] = mockStartRequest.mock.calls[0];
    expect(init.redirect).toBe('manual');
    expect(new TextDecoder().decode(bodyBytes)).toContain(
        'content-disposition: form-data; name="file"; filename="S-001_walking.csv"\r\n' +
            'content-type: text/csv\r\n\r\nt,accX\n0,1\n\r\n',
    );
});

test('counts a LAN without internet as connected', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(LAN_STATE);

    expect(await createNetwork().isConnected()).toBe(true);
});

test('reports each change of network once', () => {
    const onChange = jest.fn();
    createNetwork().subscribe(onChange);
    const [emitState] = jest.mocked(addNetworkStateListener).mock.calls[0];

    [LAN_STATE, LAN_STATE, NO_STATE, LAN_STATE].forEach((state) => emitState(state));

    expect(onChange.mock.calls).toEqual([[true], [false], [true]]);
});
