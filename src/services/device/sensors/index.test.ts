import { PermissionStatus } from 'expo';
import { Accelerometer, DeviceMotion, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';

import { createSensorSource } from '.';
import {
    createAndroidAccelerometerEvent,
    createAndroidGyroscopeEvent,
    createMotionEvent,
    matchChannels,
    TILTED_AND_MOVING,
    TILTED_AND_MOVING_CHANNELS,
} from '../../../../test/device/sensor-events';

jest.mock('expo-sensors', () => {
    const { EventEmitter } = jest.requireActual('node:events');
    function createFakeSensor() {
        const emitter = new EventEmitter();
        return {
            emit: (event: unknown) => emitter.emit('update', event),
            getListenerCount: () => emitter.listenerCount('update'),
            addListener(listener: () => void) {
                emitter.on('update', listener);
                return { remove: () => emitter.off('update', listener) };
            },
            setUpdateInterval: jest.fn(),
            isAvailableAsync: jest.fn(),
            requestPermissionsAsync: jest.fn(),
        };
    }
    return {
        Accelerometer: createFakeSensor(),
        Gyroscope: createFakeSensor(),
        DeviceMotion: createFakeSensor(),
    };
});

const isIos = Platform.OS === 'ios';
const SENSORS = [Accelerometer, Gyroscope, DeviceMotion];

function emitEvent(sensor: unknown, event: unknown): void {
    (sensor as { emit(event: unknown): void }).emit(event);
}

function setAccess(isAvailable: boolean, status: PermissionStatus): void {
    jest.mocked(Accelerometer.isAvailableAsync).mockResolvedValue(isAvailable);
    // As on an Android phone without a gyroscope.
    jest.mocked(DeviceMotion.isAvailableAsync).mockResolvedValue(isAvailable && isIos);
    jest.mocked(DeviceMotion.requestPermissionsAsync).mockResolvedValue({
        status,
        granted: status === PermissionStatus.GRANTED,
        canAskAgain: false,
        expires: 'never',
    });
}

beforeEach(() => jest.resetAllMocks());

test('delivers the same sample on both platforms', () => {
    const onSample = jest.fn();
    const unsubscribe = createSensorSource().subscribe(100, onSample);

    for (const timeS of [5, 5.01, 5.02, 5.03]) {
        emitEvent(Accelerometer, createAndroidAccelerometerEvent(TILTED_AND_MOVING, timeS));
        emitEvent(Gyroscope, createAndroidGyroscopeEvent(TILTED_AND_MOVING, timeS));
        emitEvent(
            DeviceMotion,
            createMotionEvent(isIos ? 'ios' : 'android', TILTED_AND_MOVING, timeS),
        );
    }
    unsubscribe();

    expect(onSample).toHaveBeenCalledWith(
        matchChannels({ t: 5.02, ...TILTED_AND_MOVING_CHANNELS }),
    );
});

test('sets the update intervals for the subscription', () => {
    createSensorSource().subscribe(50, jest.fn())();

    const intervalsMs = SENSORS.map((sensor) => jest.mocked(sensor.setUpdateInterval).mock.calls);
    expect(intervalsMs.flat(2)).toEqual(isIos ? [20] : [3, 3, 10]);
});

test('removes every listener on unsubscribe', () => {
    createSensorSource().subscribe(100, jest.fn())();

    expect(SENSORS.map((sensor) => sensor.getListenerCount())).toEqual([0, 0, 0]);
});

test.each([PermissionStatus.GRANTED, PermissionStatus.UNDETERMINED])(
    'grants access when the status is %s',
    async (status) => {
        setAccess(true, status);

        expect(await createSensorSource().requestAccess()).toBe('granted');
    },
);

test('reports a denial on iOS, and never asks on Android', async () => {
    setAccess(true, PermissionStatus.DENIED);

    expect(await createSensorSource().requestAccess()).toBe(isIos ? 'denied' : 'granted');
    expect(DeviceMotion.requestPermissionsAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test('reports a phone without an accelerometer as unavailable', async () => {
    setAccess(false, PermissionStatus.DENIED);

    expect(await createSensorSource().requestAccess()).toBe('unavailable');
});
