import type { Computation } from './computation';
import { getMetricValue } from './module';
import type { AssessmentModule, Capture, ModuleResults } from './module';
import type { FailureReason, QualityFlag } from './outcome';
import { classifyRisk, computeRiskScore, MAX_RISK_SCORE, roundToDecimals } from './risk';
import type { RiskLevel, RiskThresholds } from './risk';

export interface Evaluation {
    status: 'valid' | 'failed' | 'invalid';
    failureReason: FailureReason | null;
    results: ModuleResults;
    riskLevel: RiskLevel | null;
    riskScore: number | null;
    qualityFlags: QualityFlag[];
}

const EMPTY_EVALUATION: Evaluation = {
    status: 'failed',
    failureReason: null,
    results: {},
    riskLevel: null,
    riskScore: null,
    qualityFlags: [],
};

/** Analyses a capture and classifies its primary metric as displayed, that is, after rounding. */
export function* evaluateCapture(
    module: AssessmentModule,
    capture: Capture,
    thresholds: RiskThresholds,
): Computation<Evaluation> {
    if (capture.endReason === 'notCompleted') {
        return {
            ...EMPTY_EVALUATION,
            status: 'valid',
            riskLevel: 'high',
            riskScore: MAX_RISK_SCORE,
        };
    }

    const outcome = yield* module.analyze(capture);
    if (outcome.status !== 'valid') {
        return { ...EMPTY_EVALUATION, ...outcome };
    }

    const value = getMetricValue(outcome.results, module.primaryMetric);
    if (value === null) {
        return { ...EMPTY_EVALUATION, status: 'failed', failureReason: 'implausibleSignal' };
    }

    const displayedValue = roundToDecimals(value, module.primaryMetric.decimals);
    return {
        ...EMPTY_EVALUATION,
        ...outcome,
        riskLevel: classifyRisk(displayedValue, thresholds, module.riskScale),
        riskScore: computeRiskScore(displayedValue, thresholds, module.riskScale),
    };
}
