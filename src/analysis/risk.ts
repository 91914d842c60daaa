import { z } from 'zod';

export const RISK_LEVELS = ['low', 'moderate', 'high'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

/** Metric values at which the moderate band meets the low band and the high band. */
export const riskThresholdsSchema = z.object({
    lowRiskLimit: z.number(),
    highRiskLimit: z.number(),
});
export type RiskThresholds = z.infer<typeof riskThresholdsSchema>;

export interface RiskScale {
    direction: 'higherIsBetter' | 'lowerIsBetter';
    /** Whether a value equal to `lowRiskLimit` is low. A value equal to `highRiskLimit` is moderate. */
    isLowLimitInclusive: boolean;
    /** Range that the thresholds editor accepts, in the metric's unit. */
    limitRange: { min: number; max: number };
    /** Replaces the default score, which is linear between the limits. */
    computeScore?(value: number): number;
}

export const MAX_RISK_SCORE = 100;

export function roundToDecimals(value: number, decimals: number): number {
    return Number(value.toFixed(decimals)) + 0;
}

export function classifyRisk(
    value: number,
    { lowRiskLimit, highRiskLimit }: RiskThresholds,
    { direction, isLowLimitInclusive }: RiskScale,
): RiskLevel {
    const sign = direction === 'lowerIsBetter' ? 1 : -1;
    if (sign * value > sign * highRiskLimit) {
        return 'high';
    }
    const isLow =
        sign * value < sign * lowRiskLimit || (isLowLimitInclusive && value === lowRiskLimit);
    return isLow ? 'low' : 'moderate';
}

/** Score from 0 to 100, with the low limit at 33⅓ and the high limit at 66⅔ by default. */
export function computeRiskScore(
    value: number,
    { lowRiskLimit, highRiskLimit }: RiskThresholds,
    scale: RiskScale,
): number {
    const bandPosition = (value - lowRiskLimit) / (highRiskLimit - lowRiskLimit);
    const score = scale.computeScore?.(value) ?? ((1 + bandPosition) * MAX_RISK_SCORE) / 3;
    return roundToDecimals(Math.min(Math.max(score, 0), MAX_RISK_SCORE), 1);
}

export function getRiskRank(level: RiskLevel): number {
    return RISK_LEVELS.indexOf(level);
}
