import { reloadAppAsync } from 'expo';
import { File } from 'expo-file-system';
import { createMMKV } from 'react-native-mmkv';

import { createDeviceServices } from '@/services/device';
import type { SensorSource } from '@/services/types';

import { FakeSensorSource } from './fakes/sensor-source';
import { injectDiskFault, injectOfflineFault, injectSensorFaults } from './fault-injection';
import type { FaultStore } from './faults';

/** The device services. Each behaves as in production until a fault or a replay is switched on. */
export async function openPhoneRuntime(faults: FaultStore) {
    const device = await createDeviceServices();
    const replaySource = new FakeSensorSource(faults);
    const getSource = () => (faults.getState().replaySamples ? replaySource : device.sensorSource);
    const sensorSource: SensorSource = {
        requestAccess: () => getSource().requestAccess(),
        subscribe: (sampleRateHz, onSample) => getSource().subscribe(sampleRateHz, onSample),
    };

    return {
        services: {
            ...device,
            sensorSource: injectSensorFaults(sensorSource, faults),
            documents: injectDiskFault(device.documents, faults),
            cache: injectDiskFault(device.cache, faults),
            network: injectOfflineFault(device.network, faults),
        },
        pickCsvText: async () => (await File.pickFileAsync()).result?.text() ?? null,
        async resetData() {
            // MMKV keeps its file mapped across a reload, so it is cleared instead of deleted.
            createMMKV().clearAll();
            for (const store of [device.documents, device.cache]) {
                const names = store.listNames('').filter((name) => name !== 'mmkv');
                await Promise.all(names.map((name) => store.remove(name)));
            }
            await reloadAppAsync();
        },
    };
}
