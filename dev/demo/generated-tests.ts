import type { ModuleParams } from '@/analysis/module';
import { ABC_ANSWER_SCALE } from '@/analysis/modules/abc';

import type { GeneratedTest } from './record-test';
import { generateStanding } from '../signals/standing';
import { generateChairStand, generateTug } from '../signals/transfers';
import { generateWalk } from '../signals/walking';

/** How far each activity's confidence lies from a subject's mean, in percentage points. */
const ITEM_OFFSETS = [22, -3, 9, 24, -12, -31, 17, 19, 6, 13, 1, -1, -8, 3, -21, -38];

export function createAbcTest(meanPercent: number): GeneratedTest {
    const { min, max, step } = ABC_ANSWER_SCALE;
    const answers = ITEM_OFFSETS.map((offset) =>
        Math.min(Math.max(Math.round((meanPercent + offset) / step) * step, min), max),
    );
    return { moduleId: 'abc', answers, endS: 240, endReason: 'operator' };
}

export function createWalkTest(velocityMps: number, params: ModuleParams = {}): GeneratedTest {
    const durationS = Math.round(500 / velocityMps) / 100;
    const { samples } = generateWalk({ durationS, strideTimeS: 1.75 - 0.6 * velocityMps });
    return { moduleId: 'walking', samples, params, endReason: 'operator' };
}

export function createPosturalTest(swayScale: number, params: ModuleParams = {}): GeneratedTest {
    const samples = generateStanding({
        durationS: 30,
        swayScale,
        seed: Math.round(100 * swayScale),
    });
    return { moduleId: 'postural', samples, params };
}

export function createDynamicTest(variability: number, durationS = 75): GeneratedTest {
    return { moduleId: 'dynamic', samples: generateWalk({ durationS, variability }).samples };
}

export function createTugTest(timeScale: number): GeneratedTest {
    return { moduleId: 'tug', samples: generateTug({ timeScale }).samples };
}

export function createChairStandTest(timeScale: number): GeneratedTest {
    return { moduleId: 'chairStand', samples: generateChairStand({ timeScale }).samples };
}
