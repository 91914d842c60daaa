import dayjs from 'dayjs';

import { getModuleVariant } from '../module';
import { getModule, MODULES } from '../modules';
import type { RegisteredModule } from '../modules';
import { getRiskRank } from '../risk';
import type { RiskLevel } from '../risk';
import type { HistoryEntry } from './entry';

/** In ascending order of the attention that a subject needs. */
export const OVERALL_LEVELS = ['notTested', 'low', 'incomplete', 'moderate', 'high'] as const;
export type OverallLevel = (typeof OVERALL_LEVELS)[number];

type RatedEntry = HistoryEntry & { riskLevel: RiskLevel };

export interface FallEvent {
    date: string;
    isInjurious: boolean;
}

export interface FallCounts {
    fallCount: number;
    injuriousCount: number;
}

export const DATE_FORMAT = 'YYYY-MM-DD';

/** First local date of the 12 months in which falls count and results are current. */
export function getRecentPeriodStart(now: Date): string {
    return dayjs(now).subtract(12, 'month').format(DATE_FORMAT);
}

export function isOutdated(entry: HistoryEntry, now: Date): boolean {
    return dayjs(entry.startedAt).format(DATE_FORMAT) < getRecentPeriodStart(now);
}

function isRated(entry: HistoryEntry): entry is RatedEntry {
    return entry.riskLevel !== null;
}

function findWorstEntry(entries: RatedEntry[]): RatedEntry | undefined {
    const worstRank = Math.max(...entries.map((entry) => getRiskRank(entry.riskLevel)));
    return entries.find((entry) => getRiskRank(entry.riskLevel) === worstRank);
}

/** The latest rated result of each variant on the module's latest day, and of those the worst. */
function findCurrentEntry(module: RegisteredModule, history: HistoryEntry[]) {
    const entries = history.filter(isRated).filter((entry) => entry.moduleId === module.id);
    const latestDayStart = dayjs(entries[0]?.startedAt).startOf('day').toISOString();
    const latestDay = entries.filter((entry) => entry.startedAt >= latestDayStart);
    const variants = latestDay.map((entry) => getModuleVariant(module, entry.params));
    return findWorstEntry(
        latestDay.filter((_, index) => variants.indexOf(variants[index]) === index),
    );
}

/** The one result per module that counts toward the overall level. `history` is newest first. */
export function findCurrentEntries(history: HistoryEntry[]): RatedEntry[] {
    return MODULES.flatMap((module) => findCurrentEntry(module, history) ?? []);
}

/** The overall level from tests alone. `history` is newest first. */
export function computeTestLevel(history: HistoryEntry[]): OverallLevel {
    if (history.length === 0) {
        return 'notTested';
    }
    const entries = findCurrentEntries(history);
    const worstLevel = findWorstEntry(entries)?.riskLevel ?? 'low';
    const supportsLow = entries.some((entry) => getModule(entry.moduleId).supportsLowOverallRisk);
    return worstLevel === 'low' && !supportsLow ? 'incomplete' : worstLevel;
}

/** An injurious fall or two falls in the last 12 months (World Falls Guidelines 2022). */
export function hasHighRiskFalls({ fallCount, injuriousCount }: FallCounts): boolean {
    return injuriousCount >= 1 || fallCount >= 2;
}

export function applyFallsRule(testLevel: OverallLevel, recentFalls: FallCounts): OverallLevel {
    return hasHighRiskFalls(recentFalls) ? 'high' : testLevel;
}

export function countRecentFalls(falls: FallEvent[], now: Date): FallCounts {
    const periodStart = getRecentPeriodStart(now);
    const recentFalls = falls.filter((fall) => fall.date >= periodStart);
    return {
        fallCount: recentFalls.length,
        injuriousCount: recentFalls.filter((fall) => fall.isInjurious).length,
    };
}
