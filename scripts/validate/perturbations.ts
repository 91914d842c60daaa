import { randomLcg, randomNormal } from 'd3-random';

import { mapColumns } from '@/analysis/samples';
import type { SampleTable } from '@/analysis/samples';

import { rotateSamples } from '../../dev/signals/rigid-body';

interface Perturbation {
    name: string;
    /** Multiplies every timestamp. */
    timeScale?: number;
    /** Returns the columns that change. */
    perturbSamples?(samples: SampleTable): Partial<SampleTable>;
}

function addNoise({ accX, accY, accZ }: SampleTable, noiseMps2: number): Partial<SampleTable> {
    const getNoise = randomNormal.source(randomLcg(1))(0, noiseMps2);
    const perturb = (values: Float64Array) => values.map((value) => value + getNoise());
    return { accX: perturb(accX), accY: perturb(accY), accZ: perturb(accZ) };
}

/** Changes to a recording that must not change which steps are found. */
export const PERTURBATIONS: Perturbation[] = [
    { name: 'strides 25% shorter', timeScale: 0.75 },
    { name: 'strides 40% longer', timeScale: 1.4 },
    {
        name: 'half the sample rate',
        perturbSamples: (samples) =>
            mapColumns((column) => samples[column].filter((_, index) => index % 2 === 0)),
    },
    { name: 'noise of 0.5 m/s²', perturbSamples: (samples) => addNoise(samples, 0.5) },
    {
        name: 'screen facing the body',
        perturbSamples: (samples) => rotateSamples(samples, [0, 1, 0], Math.PI),
    },
];
