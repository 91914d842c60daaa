import type { SensorSample } from '@/analysis/samples';

import { createIosNormalizer } from './ios-normalizer';
import type { MotionEvent } from './readings';
import {
    createMotionEvent,
    matchChannels,
    TILTED_AND_MOVING,
    TILTED_AND_MOVING_CHANNELS,
    UPRIGHT_AT_REST,
} from '../../../../test/device/sensor-events';

const createEvent = (timeS: number, state = UPRIGHT_AT_REST) =>
    createMotionEvent('ios', state, timeS);

/** Normalizes `events` after a first event at 0 s, which is never emitted. */
function normalizeEvents(events: MotionEvent[]): SensorSample[] {
    const samples: SensorSample[] = [];
    [createEvent(0), ...events].forEach(createIosNormalizer((sample) => samples.push(sample)));
    return samples;
}

test('reads +9.81 on the upward axis at rest', () => {
    expect(normalizeEvents([createEvent(1)])).toEqual([
        matchChannels({ accX: 0, accY: 9.80665, accZ: 0, gravY: 9.80665 }),
    ]);
});

test('reads +1 on x for an upright phone accelerating to the right', () => {
    const event = {
        acceleration: { x: -1, y: 0, z: 0, timestamp: 1 },
        accelerationIncludingGravity: { x: -1, y: -9.81, z: 0, timestamp: 1 },
    };

    expect(normalizeEvents([event])).toEqual([
        matchChannels({ accX: 1, accY: 9.81, accZ: 0, gravX: 0 }),
    ]);
});

test('maps every channel of a moving phone', () => {
    expect(normalizeEvents([createEvent(7, TILTED_AND_MOVING)])).toEqual([
        matchChannels({ t: 7, ...TILTED_AND_MOVING_CHANNELS }),
    ]);
});

test('drops repeated and out-of-order events', () => {
    const samples = normalizeEvents([1, 1, 1.02, 1.01, 1.02, 1.03].map((t) => createEvent(t)));

    expect(samples.map((sample) => sample.t)).toEqual([1, 1.02, 1.03]);
});

test('leaves null channels missing', () => {
    const event = { ...createEvent(1), acceleration: null, rotationRate: null };

    expect(normalizeEvents([event])).toEqual([
        matchChannels({ accY: 9.80665, gyroX: NaN, gravY: NaN }),
    ]);
});

test('drops an event without an acceleration', () => {
    expect(normalizeEvents([{ ...createEvent(1), accelerationIncludingGravity: null }])).toEqual(
        [],
    );
});
