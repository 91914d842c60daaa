import { getModule } from '@/analysis/modules';
import { computeRiskScore, MAX_RISK_SCORE, RISK_LEVELS } from '@/analysis/risk';
import type { RiskLevel, RiskThresholds } from '@/analysis/risk';

import { traceEllipse } from './shapes';
import type { Drawing, Point, Shape } from './shapes';

export interface GaugeReading {
    score: number;
    level: RiskLevel;
    /** The scores at which the moderate band starts and ends. */
    bandLimits: number[];
}

interface ScoredResult {
    moduleId: string;
    riskScore: number | null;
    riskLevel: RiskLevel | null;
    thresholds: RiskThresholds;
}

const THICKNESS_RATIO = 0.066;

/** Leaves room for the round caps of two bands and a gap between them, in score points. */
const BAND_INSET = 3;

/** The bands come from the result's own thresholds. Null for a result without a risk. */
export function getGaugeReading(result: ScoredResult): GaugeReading | null {
    const { moduleId, riskScore: score, riskLevel: level, thresholds } = result;
    const bandLimits = [thresholds.lowRiskLimit, thresholds.highRiskLimit].map((limit) =>
        computeRiskScore(limit, thresholds, getModule(moduleId).riskScale),
    );
    return score === null || level === null ? null : { score, level, bandLimits };
}

/** Clockwise angle from the left end of the half circle. */
export function getGaugeAngleRad(score: number): number {
    return (Math.PI * score) / MAX_RISK_SCORE;
}

function getGeometry(width: number) {
    const thickness = THICKNESS_RATIO * width;
    const radius = width / 2 - thickness;
    const getPoint = (score: number): Point => [
        width / 2 - radius * Math.cos(getGaugeAngleRad(score)),
        width / 2 - radius * Math.sin(getGaugeAngleRad(score)),
    ];
    return { thickness, radius, getPoint, height: width / 2 + thickness };
}

export function drawGaugeBands({ level, bandLimits }: GaugeReading, width: number): Drawing {
    const { thickness, radius, getPoint, height } = getGeometry(width);
    const edges = [-BAND_INSET, ...bandLimits, MAX_RISK_SCORE + BAND_INSET];
    const shapes = RISK_LEVELS.map((bandLevel, index): Shape => {
        const inset = Math.min(BAND_INSET, (edges[index + 1] - edges[index]) / 2 - 0.01);
        const [start, end] = [getPoint(edges[index] + inset), getPoint(edges[index + 1] - inset)];
        return {
            path: `M${start}A${radius},${radius} 0 0 1 ${end}`,
            stroke: bandLevel === level ? `${bandLevel}Solid` : `${bandLevel}Band`,
            strokeWidth: thickness,
        };
    });
    return { width, height, shapes };
}

export function drawGaugeMarker(score: number, width: number): Drawing {
    const { thickness, getPoint, height } = getGeometry(width);
    const marker: Shape = {
        path: traceEllipse(getPoint(score), 0.8 * thickness),
        fill: 'text',
        stroke: 'card',
        strokeWidth: thickness / 4,
    };
    return { width, height, shapes: [marker] };
}
