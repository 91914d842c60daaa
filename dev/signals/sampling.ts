import { randomLcg, randomNormal } from 'd3-random';

import { mapColumns, SampleBuffer } from '@/analysis/samples';
import type { SampleTable, SensorSample } from '@/analysis/samples';

export interface SamplingOptions {
    sampleRateHz?: number;
    /** Each timestamp moves by up to this share of the sampling interval, in either direction. */
    jitterRatio?: number;
    /** Standard deviation of the accelerometer noise. */
    noiseMps2?: number;
    seed?: number;
}

/** Noise-free sensor values at a time. Omitted channels are missing from the recording. */
export type Motion = (timeS: number) => Partial<Omit<SensorSample, 't'>>;

/** Samples a motion as a phone would, from 0 to `durationS`. Equal options give equal samples. */
export function sampleMotion(
    motion: Motion,
    durationS: number,
    { sampleRateHz = 100, jitterRatio = 0, noiseMps2 = 0.01, seed = 1 }: SamplingOptions = {},
): SampleTable {
    const getUniform = randomLcg(seed);
    const getNoise = randomNormal.source(getUniform)(0, noiseMps2);
    const buffer = new SampleBuffer();
    const missingChannels = mapColumns(() => NaN);

    for (let index = 0; index <= durationS * sampleRateHz; index++) {
        const t = Math.max((index + jitterRatio * (2 * getUniform() - 1)) / sampleRateHz, 0);
        const sample = { ...missingChannels, ...motion(t), t };
        sample.accX += getNoise();
        sample.accY += getNoise();
        sample.accZ += getNoise();
        buffer.append(sample);
    }
    return buffer.getSamples();
}
