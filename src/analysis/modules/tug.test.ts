import { tugModule } from './tug';
import { analyzeCapture } from '../../../dev/signals/capture';
import { replayLiveMonitor } from '../../../dev/signals/live-replay';
import { removeGyroscope } from '../../../dev/signals/perturb';
import { generateChairStand, generateTug } from '../../../dev/signals/transfers';

const PHASE_NAMES = ['standUp', 'walkOut', 'turn', 'walkBack', 'turnAndSit'];
const { samples, turn, peakTurnVelocityDegps } = generateTug({ sampleRateHz: 50 });
const { results = {} } = analyzeCapture(tugModule, { samples });
const { phases = [] } = results;

test('five phases cover the test without gaps', () => {
    expect(phases.map(({ name }) => name)).toEqual(PHASE_NAMES);
    expect([...phases.map(({ startS }) => startS), results.lastSeatContactS]).toEqual([
        0,
        ...phases.map(({ endS }) => endS),
    ]);
});

test('the turn phase is within 0.3 s of the turn at each end', () => {
    expect(Math.abs(phases[2].startS - turn.startS)).toBeLessThan(0.3);
    expect(Math.abs(phases[2].endS - turn.endS)).toBeLessThan(0.3);
});

test('the peak turn velocity is within 3% of the true peak', () => {
    expect(Math.abs(results.peakTurnVelocityDegps! / peakTurnVelocityDegps - 1)).toBeLessThan(0.03);
});

test('the live phase goes through the five phases in order', () => {
    const livePhases = replayLiveMonitor(tugModule, samples).updates.map(
        ({ values }) => values.phase,
    );

    expect(livePhases.filter((phase, index) => phase !== livePhases[index - 1])).toEqual(
        PHASE_NAMES,
    );
});

test('standing up and sitting down without the walk does not end the test', () => {
    const chairStand = generateChairStand({ riseCount: 2, sampleRateHz: 50 });

    expect(replayLiveMonitor(tugModule, chairStand.samples).completedSamples).toBeNull();
});

test('a gyroscope that starts late still times the test', () => {
    const gyroX = samples.gyroX.slice().fill(NaN, 0, 10);

    expect(analyzeCapture(tugModule, { samples: { ...samples, gyroX } }).status).toBe('valid');
});

describe('without a gyroscope', () => {
    const accelerometerSamples = removeGyroscope(samples);

    test('automatic timing fails', () => {
        expect(analyzeCapture(tugModule, { samples: accelerometerSamples })).toMatchObject({
            status: 'failed',
            failureReason: 'gyroscopeMissing',
        });
    });

    test('the live monitor leaves the timing to the operator', () => {
        const { updates } = replayLiveMonitor(tugModule, accelerometerSamples);

        expect(updates.at(-1)).toMatchObject({
            isComplete: false,
            values: { isTimedByPhone: false },
        });
    });
});
