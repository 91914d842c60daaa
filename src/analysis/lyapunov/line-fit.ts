import { computeCovariance, computeMean, computeVariance } from '../signal/statistics';

export interface Line {
    slope: number;
    intercept: number;
}

/** Least-squares line through the points (index · spacing, values[index]). */
export function fitLine(values: number[], spacing = 1): Line {
    const positions = values.map((_, index) => index * spacing);
    const slope = computeCovariance(positions, values) / computeVariance(positions);
    return { slope, intercept: computeMean(values) - slope * computeMean(positions) };
}
