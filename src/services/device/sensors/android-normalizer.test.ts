import { randomLcg } from 'd3-random';

import type { SensorSample } from '@/analysis/samples';

import { AndroidNormalizer } from './android-normalizer';
import {
    createAndroidAccelerometerEvent,
    createAndroidGyroscopeEvent,
    createMotionEvent,
    matchChannels,
    TILTED_AND_MOVING,
    TILTED_AND_MOVING_CHANNELS,
    UPRIGHT_AT_REST,
} from '../../../../test/device/sensor-events';
import type { PhoneState } from '../../../../test/device/sensor-events';

const UPTIME_S = 432_000;
const FRAME_RATE_HZ = 60;

function createNormalizer(sampleRateHz = 100) {
    const samples: SensorSample[] = [];
    const normalizer = new AndroidNormalizer(sampleRateHz, (sample) => samples.push(sample));
    return { normalizer, samples };
}

/** Sends 1 s of events. `getState` takes the time since the first event. */
function sendEvents(
    normalizer: AndroidNormalizer,
    getState: (timeS: number) => PhoneState,
    { startS = UPTIME_S, hardwareRateHz = 200, jitterS = 0, hasGyroscope = true } = {},
) {
    const getUniform = randomLcg(1);
    let frameCount = 0;
    for (let index = 0; index < hardwareRateHz; index++) {
        const timeS = index / hardwareRateHz + jitterS * getUniform();
        const state = getState(timeS);
        normalizer.addAccelerometerEvent(createAndroidAccelerometerEvent(state, startS + timeS));
        if (hasGyroscope) {
            const timestamp = startS + timeS + 0.001;
            normalizer.addGyroscopeEvent(createAndroidGyroscopeEvent(state, timestamp));
        }
        if (hasGyroscope && timeS * FRAME_RATE_HZ >= frameCount) {
            frameCount += 1;
            normalizer.addMotionEvent(createMotionEvent('android', state, startS + timeS));
        }
    }
}

function accelerateAlongX(linearMps2: number): PhoneState {
    return { ...UPRIGHT_AT_REST, linearMps2: [linearMps2, 0, 0] };
}

describe('channels', () => {
    test('reads +1 on x for an upright phone accelerating to the right', () => {
        const { normalizer, samples } = createNormalizer();

        sendEvents(normalizer, () => accelerateAlongX(1));

        expect(samples.at(-1)).toEqual(
            matchChannels({ accX: 1, accY: 9.80665, accZ: 0, gravX: 0, gravY: 9.80665 }),
        );
    });

    test('maps every channel of a moving phone', () => {
        const { normalizer, samples } = createNormalizer();

        sendEvents(normalizer, () => TILTED_AND_MOVING);

        expect(samples.at(-1)).toEqual(matchChannels(TILTED_AND_MOVING_CHANNELS));
    });

    test('keeps the acceleration of a phone without a gyroscope', () => {
        const { normalizer, samples } = createNormalizer();

        sendEvents(normalizer, () => TILTED_AND_MOVING, { hasGyroscope: false });

        expect(samples.at(-1)).toEqual(
            matchChannels({ accX: 4, gyroX: NaN, yaw: NaN, gravX: NaN }),
        );
    });

    test('does not average an angle across its wrap-around', () => {
        const { normalizer, samples } = createNormalizer(50);

        sendEvents(normalizer, (timeS) => ({
            ...UPRIGHT_AT_REST,
            attitudeRad: { roll: 0, pitch: 0, yaw: Math.sin(200 * timeS) > 0 ? 3.1 : -3.1 },
        }));

        expect(new Set(samples.slice(5).map(({ yaw }) => yaw))).toEqual(new Set([3.1, -3.1]));
    });
});

describe('rate reduction', () => {
    test.each([
        [250, 100, 100],
        [208, 50, 50],
        [125, 100, 100],
        [100, 100, 100],
        [52, 100, 52],
        [5, 100, 5],
    ])('turns %d Hz, asked for %d Hz, into %d Hz', (hardwareRateHz, sampleRateHz, expectedHz) => {
        const { normalizer, samples } = createNormalizer(sampleRateHz);

        sendEvents(normalizer, () => UPRIGHT_AT_REST, { hardwareRateHz, jitterS: 0.001 });

        const durationS = samples[samples.length - 1].t - samples[0].t;
        expect((samples.length - 1) / durationS / expectedHz).toBeCloseTo(1, 1);
    });

    test('keeps values aligned with timestamps under jitter', () => {
        const { normalizer, samples } = createNormalizer(50);

        sendEvents(normalizer, (timeS) => accelerateAlongX(3 * timeS), { jitterS: 0.004 });

        const errorsMps2 = samples.map(({ t, accX }) => Math.abs(accX - 3 * (t - UPTIME_S)));
        expect(Math.max(...errorsMps2)).toBeLessThan(1e-6);
    });

    test('attenuates a 49 Hz vibration that dropping samples would alias to 1 Hz', () => {
        const { normalizer, samples } = createNormalizer(50);
        const getState = (timeS: number) => accelerateAlongX(Math.sin(2 * Math.PI * 49 * timeS));

        sendEvents(normalizer, getState, { hardwareRateHz: 250 });

        // The gain of a mean over 5 readings is sin(5x) / (5 sin x) = 0.022, with x = π · 49 / 250.
        expect(Math.max(...samples.slice(1).map(({ accX }) => Math.abs(accX)))).toBeLessThan(0.023);
    });
});

describe('faulty events', () => {
    test('ignores the cached events of an earlier recording', () => {
        const { normalizer, samples } = createNormalizer();
        const staleS = UPTIME_S - 60;
        normalizer.addAccelerometerEvent(
            createAndroidAccelerometerEvent(TILTED_AND_MOVING, staleS),
        );
        normalizer.addMotionEvent(createMotionEvent('android', TILTED_AND_MOVING, staleS));
        normalizer.addMotionEvent(createMotionEvent('android', TILTED_AND_MOVING, staleS + 0.02));

        sendEvents(normalizer, () => UPRIGHT_AT_REST, { hasGyroscope: false });

        expect(samples[0]).toEqual(matchChannels({ t: UPTIME_S, accX: 0, gravX: NaN, yaw: NaN }));
    });

    test('fills a channel once its key arrives', () => {
        const { normalizer, samples } = createNormalizer();
        normalizer.addMotionEvent({});
        for (const timeS of [UPTIME_S - 0.02, UPTIME_S - 0.01]) {
            const { rotation } = createMotionEvent('android', TILTED_AND_MOVING, timeS);
            normalizer.addMotionEvent({ rotation, acceleration: null });
        }

        sendEvents(normalizer, () => TILTED_AND_MOVING, { hasGyroscope: false });

        expect(samples[0]).toEqual(matchChannels({ yaw: -2, gravX: NaN }));
    });

    test('does not read a null as 0', () => {
        const { normalizer, samples } = createNormalizer();

        [0, 0.01, 0.011, 0.02].forEach((timestamp) =>
            normalizer.addAccelerometerEvent({
                x: timestamp === 0.011 ? null : 1,
                y: 0,
                z: 0,
                timestamp,
            }),
        );

        expect(samples).toEqual([matchChannels({ t: 0.01, accX: 9.80665 })]);
    });

    test('drops repeated and out-of-order readings', () => {
        const { normalizer, samples } = createNormalizer();

        [1, 1.01, 1.01, 1.03, 1.02, 1.04, 1.05].forEach((timeS) =>
            normalizer.addAccelerometerEvent(
                createAndroidAccelerometerEvent(UPRIGHT_AT_REST, timeS),
            ),
        );

        expect(samples.map(({ t }) => t)).toEqual([1.01, 1.03, 1.04]);
    });

    test('emits nothing while stopped sensors repeat their last values', () => {
        const { normalizer, samples } = createNormalizer();
        sendEvents(normalizer, () => UPRIGHT_AT_REST);
        const sampleCount = samples.length;
        const lastTimeS = UPTIME_S + 199 / 200;

        for (let frame = 0; frame < FRAME_RATE_HZ; frame++) {
            normalizer.addMotionEvent(createMotionEvent('android', UPRIGHT_AT_REST, lastTimeS));
        }

        expect(samples).toHaveLength(sampleCount);
    });

    test('stops holding the channels of a sensor that has stopped', () => {
        const { normalizer, samples } = createNormalizer();
        sendEvents(normalizer, () => TILTED_AND_MOVING);

        sendEvents(normalizer, () => TILTED_AND_MOVING, {
            startS: UPTIME_S + 1,
            hasGyroscope: false,
        });

        expect(samples.at(-80)).toEqual(matchChannels({ accX: 4, gyroX: NaN, roll: NaN }));
    });
});
