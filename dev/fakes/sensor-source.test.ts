import type { SampleRateHz } from '@/analysis/modules/params';
import type { SensorSample } from '@/analysis/samples';

import { createFaultStore } from '../faults';
import { FakeSensorSource } from './sensor-source';
import { sampleMotion } from '../signals/sampling';

/** Replays a 2 s table whose gyroX is 1 plus the table's own time. */
function replayRamp(tableRateHz: number, sampleRateHz: SampleRateHz, durationMs: number) {
    const faults = createFaultStore();
    const replaySamples = sampleMotion((timeS) => ({ gyroX: 1 + timeS }), 2, {
        sampleRateHz: tableRateHz,
    });
    faults.setState({ replaySamples });
    const samples: SensorSample[] = [];
    const unsubscribe = new FakeSensorSource(faults).subscribe(sampleRateHz, (sample) =>
        samples.push(sample),
    );
    jest.advanceTimersByTime(durationMs);
    unsubscribe();
    return samples;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('holds the first row for 3 s', () => {
    const samples = replayRamp(100, 100, 3000);

    expect(samples.map((sample) => sample.gyroX)).toEqual(Array(300).fill(1));
});

test('emits the row at table time 0.5 s after 3.5 s', () => {
    expect(replayRamp(100, 100, 3500).at(-1)?.gyroX).toBe(1.5);
});

test.each([
    [200, 100, 100],
    [128, 50, 50],
    [40, 100, 40],
] as const)('replays a %d Hz table, asked for %d Hz, at %d Hz', (tableHz, rateHz, expectedHz) => {
    const samples = replayRamp(tableHz, rateHz, 4000);

    expect(samples.filter((sample) => sample.gyroX > 1)).toHaveLength(expectedHz);
});

test('repeats the last row with advancing timestamps', () => {
    const [previous, last] = replayRamp(100, 100, 8000).slice(-2);

    expect(last.gyroX).toBe(3);
    expect(last.t - previous.t).toBeCloseTo(0.01, 6);
});
