import { getModule } from '../modules';
import type { ModuleId } from '../modules';
import { roundToDecimals } from '../risk';
import { isMeasured } from './entry';
import type { HistoryEntry, MeasuredEntry } from './entry';

/** `unrated`: the metric has no published limit of meaningful change. */
export type ChangeVerdict = 'improvement' | 'decline' | 'withinLimit' | 'unrated';

export interface Change {
    reference: 'baseline' | 'previous';
    referenceEntry: MeasuredEntry;
    /** Difference of the displayed values, in the metric's unit. */
    difference: number;
    verdict: ChangeVerdict;
    hasDifferentAid: boolean;
}

/** Equal for results that may be compared: same module, and same stance or distance. */
export function getSeriesKey({ moduleId, params }: HistoryEntry): string {
    return [moduleId, ...getModule(moduleId).comparisonParams.map((key) => params[key])].join('/');
}

/** The latest entry of each series of a module, newest first. `history` is newest first. */
export function listLatestPerSeries(history: HistoryEntry[], moduleId: ModuleId): HistoryEntry[] {
    const entries = history.filter((entry) => entry.moduleId === moduleId);
    const seriesKeys = entries.map(getSeriesKey);
    return entries.filter((_, index) => seriesKeys.indexOf(seriesKeys[index]) === index);
}

/** The measured results that are comparable with `entry`, oldest first. `history` is newest first. */
export function selectSeries(history: HistoryEntry[], entry: HistoryEntry): MeasuredEntry[] {
    const seriesKey = getSeriesKey(entry);
    return history
        .filter(isMeasured)
        .filter((other) => other.moduleId === entry.moduleId && getSeriesKey(other) === seriesKey)
        .reverse();
}

function compareEntries(
    entry: MeasuredEntry,
    referenceEntry: MeasuredEntry,
    reference: Change['reference'],
): Change {
    const { primaryMetric, meaningfulChange, riskScale } = getModule(entry.moduleId);
    const round = (value: number) => roundToDecimals(value, primaryMetric.decimals);
    const difference = round(round(entry.primaryValue) - round(referenceEntry.primaryValue));
    const isBetter = riskScale.direction === 'higherIsBetter' ? difference > 0 : difference < 0;

    let verdict: ChangeVerdict = isBetter ? 'improvement' : 'decline';
    if (meaningfulChange === undefined) {
        verdict = 'unrated';
    } else if (Math.abs(difference) < meaningfulChange) {
        verdict = 'withinLimit';
    }

    const hasDifferentAid = entry.params.walkingAid !== referenceEntry.params.walkingAid;
    return { reference, referenceEntry, difference, verdict, hasDifferentAid };
}

/** Change since the baseline, then since the previous comparable test if that is another test. */
export function computeChanges(history: HistoryEntry[], entry: HistoryEntry): Change[] {
    const series = selectSeries(history, entry);
    const index = series.findIndex(({ id }) => id === entry.id);
    if (index < 1) {
        return [];
    }
    const sinceBaseline = compareEntries(series[index], series[0], 'baseline');
    const sincePrevious = compareEntries(series[index], series[index - 1], 'previous');
    return index === 1 ? [sinceBaseline] : [sinceBaseline, sincePrevious];
}
