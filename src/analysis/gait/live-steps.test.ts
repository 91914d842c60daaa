import { createLiveStepCounter } from './live-steps';
import { generateWalk } from '../../../dev/signals/walking';
import { createSampleTable, sliceSamples } from '../samples';

const SAMPLE_RATE_HZ = 50;

/** 22 s of walking, 11 s of standing and 11 s of walking: 40 and 20 contacts. */
const { samples } = generateWalk({
    durationS: 44,
    sampleRateHz: SAMPLE_RATE_HZ,
    standingIntervalsS: [[22, 33]],
});

function followRecording(endS: number) {
    const countSteps = createLiveStepCounter();
    for (let timeS = 2; timeS <= endS; timeS += 2) {
        countSteps(sliceSamples(samples, 0, timeS * SAMPLE_RATE_HZ));
    }
    return countSteps;
}

test('counts each step once and keeps the longest run across a pause', () => {
    const { values } = followRecording(44)(samples);

    expect(values).toEqual({ stepCount: 60, longestRunStrideCount: 19 });
});

test('does not read samples from over 16 s before the previous update', () => {
    const countSteps = followRecording(42);
    const accY = samples.accY.slice().fill(1000, 0, 25 * SAMPLE_RATE_HZ);

    expect(countSteps({ ...samples, accY }).values.stepCount).toBe(60);
});

test('counts nothing before the first sample', () => {
    const { values } = createLiveStepCounter()(createSampleTable(0));

    expect(values).toEqual({ stepCount: 0, longestRunStrideCount: 0 });
});
