import { chairStandModule } from './chair-stand';
import { analyzeCapture } from '../../../dev/signals/capture';
import { replayLiveMonitor } from '../../../dev/signals/live-replay';
import { generateChairStand } from '../../../dev/signals/transfers';

const sampleRateHz = 50;

test('five repetition durations add up to the duration', () => {
    const { samples } = generateChairStand({ sampleRateHz });

    const { results: { repetitionDurationsS = [], durationS = NaN } = {} } = analyzeCapture(
        chairStandModule,
        { samples },
    );

    expect(repetitionDurationsS).toHaveLength(5);
    expect(repetitionDurationsS.reduce((sum, value) => sum + value)).toBeCloseTo(durationS, 5);
});

test('the accelerometer alone finds the last seat contact', () => {
    const { samples, lastSeatContactS } = generateChairStand({ sampleRateHz, hasGyroscope: false });

    const { results } = analyzeCapture(chairStandModule, { samples });

    expect(Math.abs(results!.lastSeatContactS! - lastSeatContactS)).toBeLessThan(0.2);
});

test('four rises fail, and the count says why', () => {
    const { samples } = generateChairStand({ sampleRateHz, riseCount: 4 });

    expect(analyzeCapture(chairStandModule, { samples })).toMatchObject({
        status: 'failed',
        failureReason: 'endNotDetected',
        results: { riseCount: 4 },
    });
});

test('a sixth rise is not timed', () => {
    const { samples, riseTimestampsS } = generateChairStand({ sampleRateHz, riseCount: 6 });

    const { results } = analyzeCapture(chairStandModule, { samples });

    expect(results?.riseCount).toBe(5);
    expect(results?.lastSeatContactS).toBeLessThan(riseTimestampsS[5]);
});

test.each([
    ['a healthy subject', {}],
    ['a failed first rise', { hasFailedFirstRise: true }],
])('the live count increases within 0.6 s after each mid-rise: %s', (_, options) => {
    const { samples, riseTimestampsS } = generateChairStand({ sampleRateHz, ...options });

    const { updates } = replayLiveMonitor(chairStandModule, samples);

    const delaysS = riseTimestampsS.map(
        (riseS, index) =>
            updates.find(({ repetitionCount = 0 }) => repetitionCount > index)!.timeS - riseS,
    );
    expect(Math.min(...delaysS)).toBeGreaterThan(0);
    expect(Math.max(...delaysS)).toBeLessThan(0.6);
});
