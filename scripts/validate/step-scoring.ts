import { computeIntervalsS } from '@/analysis/gait/runs';
import { computeMean } from '@/analysis/signal/statistics';

/** A measure that the detected contacts cannot support is NaN. */
interface StepScore {
    f1: number;
    cadenceErrorPercent: number;
    /** Mean absolute error over the strides whose two ends are paired. */
    strideTimeErrorMs: number;
}

const TOLERANCE_S = 0.25;

/** For each reference contact, the nearest unused detection within the tolerance, or NaN. */
function pairContacts(detectedS: number[], referenceS: number[]): number[] {
    const unusedS = new Set(detectedS);
    return referenceS.map((contactS) => {
        const getErrorS = (timestampS: number) => Math.abs(timestampS - contactS);
        const [nearestS = NaN] = [...unusedS]
            .filter((timestampS) => getErrorS(timestampS) <= TOLERANCE_S)
            .sort((first, second) => getErrorS(first) - getErrorS(second));
        unusedS.delete(nearestS);
        return nearestS;
    });
}

function computeStepRateHz(timestampsS: number[]): number {
    return 1 / computeMean(computeIntervalsS(timestampsS, 1));
}

/** Scores the detections that lie inside the reference interval, widened by the tolerance. */
export function scoreSteps(allDetectedS: number[], referenceS: number[]): StepScore {
    const startS = referenceS[0] - TOLERANCE_S;
    const endS = referenceS[referenceS.length - 1] + TOLERANCE_S;
    const detectedS = allDetectedS.filter((timeS) => timeS >= startS && timeS <= endS);
    const pairedS = pairContacts(detectedS, referenceS);

    const referenceStrideTimesS = computeIntervalsS(referenceS, 2);
    const strideErrorsS = computeIntervalsS(pairedS, 2)
        .map((strideTimeS, index) => Math.abs(strideTimeS - referenceStrideTimesS[index]))
        .filter(Number.isFinite);
    const pairCount = pairedS.filter(Number.isFinite).length;
    const cadenceRatio = computeStepRateHz(detectedS) / computeStepRateHz(referenceS);
    return {
        f1: (2 * pairCount) / (detectedS.length + referenceS.length),
        cadenceErrorPercent: 100 * Math.abs(cadenceRatio - 1),
        strideTimeErrorMs: 1000 * computeMean(strideErrorsS),
    };
}
