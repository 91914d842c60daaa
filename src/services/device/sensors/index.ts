import { PermissionStatus } from 'expo';
import { Accelerometer, DeviceMotion, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';

import { AndroidNormalizer } from './android-normalizer';
import { createIosNormalizer } from './ios-normalizer';
import type { SensorSource } from '../../types';

/**
 * Android's interval only drops events that follow the previous one by no more than this many whole
 * milliseconds of wall clock. 3 passes events 4 ms apart, and so all of a 200 Hz sensor's.
 */
const ANDROID_RAW_INTERVAL_MS = 3;

/** DeviceMotion emits at most once per display frame. 10 passes every frame up to 90 Hz. */
const ANDROID_MOTION_INTERVAL_MS = 10;

const iosSensorSource: SensorSource = {
    async requestAccess() {
        if (!(await DeviceMotion.isAvailableAsync())) {
            return 'unavailable';
        }
        // The prompt is the pedometer's, and a device without one can stay `undetermined`.
        const { status } = await DeviceMotion.requestPermissionsAsync();
        return status === PermissionStatus.DENIED ? 'denied' : 'granted';
    },
    subscribe(sampleRateHz, onSample) {
        DeviceMotion.setUpdateInterval(1000 / sampleRateHz);
        const subscription = DeviceMotion.addListener(createIosNormalizer(onSample));
        return () => subscription.remove();
    },
};

const androidSensorSource: SensorSource = {
    // These sensors need no permission. `DeviceMotion.requestPermissionsAsync` would ask for
    // ACTIVITY_RECOGNITION, which guards only the step counter.
    requestAccess: async () =>
        (await Accelerometer.isAvailableAsync()) ? 'granted' : 'unavailable',
    subscribe(sampleRateHz, onSample) {
        const normalizer = new AndroidNormalizer(sampleRateHz, onSample);
        Accelerometer.setUpdateInterval(ANDROID_RAW_INTERVAL_MS);
        Gyroscope.setUpdateInterval(ANDROID_RAW_INTERVAL_MS);
        DeviceMotion.setUpdateInterval(ANDROID_MOTION_INTERVAL_MS);
        // A sensor that the phone lacks sends nothing, which leaves its channels missing.
        const subscriptions = [
            Accelerometer.addListener((event) => normalizer.addAccelerometerEvent(event)),
            Gyroscope.addListener((event) => normalizer.addGyroscopeEvent(event)),
            DeviceMotion.addListener((event) => normalizer.addMotionEvent(event)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
};

export function createSensorSource(): SensorSource {
    return Platform.OS === 'ios' ? iosSensorSource : androidSensorSource;
}
