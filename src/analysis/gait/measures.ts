import type { Computation } from '../computation';
import { computeRegularity } from './regularity';
import { explainOmissions } from './results';
import type { GaitResults } from './results';
import { computeIntervalsS, countStrides, splitIntoRuns } from './runs';
import type { StepDetection } from './steps';
import { computeMean, computeVariance } from '../signal/statistics';

/** Variability and regularity of fewer strides are not reliable. */
const MIN_VARIABILITY_STRIDE_COUNT = 30;

/** Measures the gait, pauses left out. A measure that needs more steps is omitted with a reason. */
export function* measureGait({
    gaitSignal,
    contactTimestampsS,
}: StepDetection): Computation<GaitResults> {
    const counts = {
        initialContactTimestampsS: contactTimestampsS,
        stepCount: contactTimestampsS.length,
    };
    const runs = splitIntoRuns(contactTimestampsS);
    const { strideCount } = countStrides(runs);
    if (strideCount === 0) {
        return explainOmissions(counts, counts.stepCount === 0 ? 'noWalking' : 'tooFewSteps');
    }

    const stepTimesS = runs.flatMap((run) => computeIntervalsS(run, 1));
    const strideTimesS = runs.flatMap((run) => computeIntervalsS(run, 2));
    const strideTimeS = computeMean(strideTimesS);
    const timing = { ...counts, cadenceStepsPerMin: 60 / computeMean(stepTimesS), strideTimeS };
    if (strideCount < MIN_VARIABILITY_STRIDE_COUNT) {
        return explainOmissions(timing, 'tooFewStrides');
    }

    const regularity = yield* computeRegularity(gaitSignal, runs, strideTimeS);
    return {
        ...timing,
        strideTimeVariabilityPercent:
            (100 * Math.sqrt(computeVariance(strideTimesS))) / strideTimeS,
        ...regularity,
        omissionReasons: {},
    };
}
