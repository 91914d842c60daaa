import type { HistoryEntry } from '@/analysis/history/entry';
import type { OverallLevel } from '@/analysis/history/overall-risk';
import type { Metric, ModuleParams, ModuleResults } from '@/analysis/module';
import { getModule } from '@/analysis/modules';
import type { ModuleId } from '@/analysis/modules';
import type { FailureReason } from '@/analysis/outcome';
import type { RiskThresholds } from '@/analysis/risk';

import { t } from '.';
import { appendUnit, formatMetric, formatSeconds, joinParts } from './format';

export type BadgeLevel = OverallLevel | 'failed';

type Outcome = Pick<HistoryEntry, 'moduleId' | 'primaryValue' | 'failureReason'>;

export function getBadgeLevel({ riskLevel, failureReason }: HistoryEntry): BadgeLevel {
    return riskLevel ?? (failureReason === 'incomplete' ? 'incomplete' : 'failed');
}

export function getMetricLabel(moduleId: ModuleId, { key }: Metric): string {
    return t(`modules.${moduleId}.metrics.${key}`, { defaultValue: key });
}

/** "eyes open, feet apart, firm". Values that go without saying, such as no aid, are left out. */
export function describeParams(params: ModuleParams, keys = Object.keys(params)): string {
    return keys
        .map((key) => {
            const value = params[key];
            return t(`params.${key}.description`, {
                value,
                context: String(value),
                defaultValue: '',
            });
        })
        .filter(Boolean)
        .join(', ');
}

/** The parameters of a finished test, with its real length where the operator chose one. */
export function describeConditions({ params, durationS }: HistoryEntry): string {
    const length =
        params.durationS !== undefined && appendUnit(Math.round(durationS), t('units.s'));
    return joinParts(describeParams(params), length);
}

/** The conditions that separate one series of comparable results from another. */
export function describeSeries({ moduleId, params }: HistoryEntry): string {
    return describeParams(params, getModule(moduleId).comparisonParams);
}

/** The primary metric, or in its place the reason why there is none. */
export function describeOutcome({ moduleId, primaryValue, failureReason }: Outcome): string {
    if (primaryValue !== null) {
        return formatMetric(primaryValue, getModule(moduleId).primaryMetric);
    }
    return failureReason ? t(`failures.${failureReason}.title`) : t('result.notCompleted');
}

/** What went wrong and what to do. A module's own wording comes first. */
export function describeFailure(moduleId: ModuleId, reason: FailureReason, results: ModuleResults) {
    const general = t(`failures.${reason}.message`, { replace: results });
    return t(`modules.${moduleId}.failures.${reason}`, { replace: results, defaultValue: general });
}

export function describeRanges(moduleId: ModuleId, thresholds: RiskThresholds) {
    const { primaryMetric, riskScale } = getModule(moduleId);
    const isHigherBetter = riskScale.direction === 'higherIsBetter';
    const inclusiveRange = isHigherBetter ? 'atLeast' : 'atMost';
    const exclusiveRange = isHigherBetter ? 'above' : 'below';
    return {
        lowRange: t(
            `result.ranges.${riskScale.isLowLimitInclusive ? inclusiveRange : exclusiveRange}`,
            {
                limit: formatMetric(thresholds.lowRiskLimit, primaryMetric),
            },
        ),
        highRange: t(`result.ranges.${isHigherBetter ? 'below' : 'above'}`, {
            limit: formatMetric(thresholds.highRiskLimit, primaryMetric),
        }),
    };
}

/** The result in one or two plain sentences. */
export function describeInterpretation(
    result: HistoryEntry & { results: ModuleResults; thresholds: RiskThresholds },
): string {
    const { moduleId, failureReason, primaryValue, riskLevel } = result;
    if (failureReason) {
        return describeFailure(moduleId, failureReason, result.results);
    }
    if (primaryValue === null || riskLevel === null) {
        return t('result.notCompletedMessage', { duration: formatSeconds(result.durationS) });
    }
    return t(`result.interpretation.${riskLevel}`, {
        value: describeOutcome(result),
        ...describeRanges(moduleId, result.thresholds),
    });
}
