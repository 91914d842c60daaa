import type { Change } from '@/analysis/history/change';
import type { HistoryEntry } from '@/analysis/history/entry';
import type { Demographics, Norm } from '@/analysis/history/norms';
import {
    applyFallsRule,
    computeTestLevel,
    countRecentFalls,
    findCurrentEntries,
    hasHighRiskFalls,
    isOutdated,
} from '@/analysis/history/overall-risk';
import type { FallEvent } from '@/analysis/history/overall-risk';
import { getModule } from '@/analysis/modules';

import { t } from '.';
import { describeOutcome, describeSeries } from './describe-result';
import { appendUnit, capitalizeText, formatDate, formatNumber, getUnit, joinParts } from './format';

type DateFormatter = (time: string) => string;

interface RiskReason {
    finding: string;
    date?: string;
}

export function describeSubject({
    sex,
    birthYear,
    heightCm,
}: Demographics & { heightCm: number | null }) {
    return capitalizeText(
        joinParts(
            sex !== null && sex !== 'unknown' && t(`subjectForm.sexes.${sex}`),
            birthYear !== null && t('subjectDetail.born', { birthYear }),
            heightCm !== null && appendUnit(heightCm, t('units.cm')),
        ),
    );
}

function describeDifference({ difference, referenceEntry }: Change): string {
    const sign = ['−', '±', '+'][Math.sign(difference) + 1];
    const metric = getModule(referenceEntry.moduleId).primaryMetric;
    const unit = metric.unit === 'percent' ? t('units.percentagePoints') : getUnit(metric);
    return sign + appendUnit(formatNumber(Math.abs(difference), metric), unit);
}

export function describeChange(change: Change, formatDay: DateFormatter = formatDate) {
    return {
        title: t(`change.${change.reference}`, {
            difference: describeDifference(change),
            date: formatDay(change.referenceEntry.startedAt),
        }),
        verdict: joinParts(
            t(`change.verdicts.${change.verdict}`),
            change.hasDifferentAid && t('change.differentAid'),
        ),
    };
}

export function describeNorm({ sex, minAgeYears, maxAgeYears }: Norm): string {
    return t('progress.norm.label', {
        group: t(`progress.norm.groups.${sex}`),
        ages:
            maxAgeYears === null
                ? t('progress.norm.oldestAges', { minAgeYears })
                : t('progress.norm.ages', { minAgeYears, maxAgeYears }),
    });
}

/** The overall level, and one line for each finding that is behind it. */
export function describeOverallRisk(
    { history, falls }: { history: HistoryEntry[]; falls: FallEvent[] },
    formatDay: DateFormatter = formatDate,
) {
    const now = new Date();
    const recentFalls = countRecentFalls(falls, now);
    const level = applyFallsRule(computeTestLevel(history), recentFalls);

    const reasons: RiskReason[] = findCurrentEntries(history)
        .filter((entry) => entry.riskLevel === level || level === 'incomplete')
        .map((entry) => ({
            finding: joinParts(
                t(`modules.${entry.moduleId}.name`),
                describeOutcome(entry),
                getModule(entry.moduleId).getVariant && describeSeries(entry),
            ),
            date: joinParts(
                formatDay(entry.startedAt),
                isOutdated(entry, now) && t('overall.outdated'),
            ),
        }));
    if (hasHighRiskFalls(recentFalls)) {
        const isInjurious = recentFalls.injuriousCount > 0;
        const latestFall = falls.find((fall) => fall.isInjurious || !isInjurious);
        const finding = t(isInjurious ? 'overall.injuriousFall' : 'overall.repeatedFalls');
        reasons.unshift({ finding, date: latestFall && formatDay(latestFall.date) });
    }
    if (level === 'notTested' || level === 'incomplete') {
        reasons.push({ finding: t(`overall.${level}`) });
    }
    return { level, reasons, fallCount: t('overall.fallCount', { count: recentFalls.fallCount }) };
}
