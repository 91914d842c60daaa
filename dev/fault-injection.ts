import type { FileStore, Network, SensorSource } from '@/services/types';

import type { FaultStore } from './faults';

// Each function replaces methods of the service in place and returns it. Fakes and device services
// therefore fail in the same way, and a fake keeps its own type.

const DISK_FULL_MESSAGE = 'No space left on device (isDiskFull is set)';

/** While `isDiskFull` is set, a write stores half of its data and then fails. */
export function injectDiskFault<Store extends FileStore>(store: Store, faults: FaultStore): Store {
    const writeText = store.writeText.bind(store);
    const openWriter = store.openWriter.bind(store);
    const getFreeBytes = store.getFreeBytes.bind(store);

    return Object.assign<Store, Partial<FileStore>>(store, {
        async writeText(path, text) {
            if (faults.getState().isDiskFull) {
                await writeText(path, text.slice(0, text.length / 2));
                throw new Error(DISK_FULL_MESSAGE);
            }
            await writeText(path, text);
        },
        openWriter(path) {
            const writer = openWriter(path);
            return {
                write(bytes) {
                    if (faults.getState().isDiskFull) {
                        writer.write(bytes.subarray(0, bytes.length / 2));
                        throw new Error(DISK_FULL_MESSAGE);
                    }
                    writer.write(bytes);
                },
                close: () => writer.close(),
            };
        },
        getFreeBytes: () => (faults.getState().isDiskFull ? 0 : getFreeBytes()),
    });
}

/** While `isOffline` is set, requests reject and no network is connected. */
export function injectOfflineFault<Service extends Network>(
    network: Service,
    faults: FaultStore,
): Service {
    const fetch = network.fetch.bind(network);
    const isConnected = network.isConnected.bind(network);
    const subscribe = network.subscribe.bind(network);
    const isOffline = () => faults.getState().isOffline;

    return Object.assign<Service, Network>(network, {
        async fetch(url, init) {
            if (isOffline()) {
                throw new TypeError('Network request failed (isOffline is set)');
            }
            return fetch(url, init);
        },
        isConnected: async () => !isOffline() && isConnected(),
        subscribe(onChange) {
            const unsubscribeNetwork = subscribe((value) => onChange(value && !isOffline()));
            const unsubscribeFaults = faults.subscribe((state, previousState) => {
                if (state.isOffline !== previousState.isOffline) {
                    onChange(!state.isOffline);
                }
            });
            return () => {
                unsubscribeNetwork();
                unsubscribeFaults();
            };
        },
    });
}

/** Overrides the access with `motionAccess`, and drops samples while `isSensorStalled` is set. */
export function injectSensorFaults<Source extends SensorSource>(
    source: Source,
    faults: FaultStore,
): Source {
    const requestAccess = source.requestAccess.bind(source);
    const subscribe = source.subscribe.bind(source);

    return Object.assign<Source, SensorSource>(source, {
        async requestAccess() {
            const { motionAccess } = faults.getState();
            return motionAccess === 'granted' ? requestAccess() : motionAccess;
        },
        subscribe: (sampleRateHz, onSample) =>
            subscribe(sampleRateHz, (sample) => {
                if (!faults.getState().isSensorStalled) {
                    onSample(sample);
                }
            }),
    });
}
