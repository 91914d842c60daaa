import { selectSeries } from '@/analysis/history/change';
import type { HistoryEntry } from '@/analysis/history/entry';
import { findNorm } from '@/analysis/history/norms';
import { getModuleVariant } from '@/analysis/module';
import { getModule } from '@/analysis/modules';
import type { Trend } from '@/charts/trend-chart';
import { getThresholds } from '@/crud/risk-thresholds';
import type { SubjectRecord } from '@/crud/subject-record';
import type { Database } from '@/db/database';
import { describeNorm } from '@/locale/describe-history';

/** The trend of the series that `entry` belongs to, or null when none of it has a metric. */
export function buildTrend(
    database: Database,
    record: SubjectRecord,
    entry: HistoryEntry,
): Trend | null {
    const entries = selectSeries(record.history, entry);
    if (entries.length === 0) {
        return null;
    }
    const module = getModule(entry.moduleId);
    const norm = findNorm(entries[entries.length - 1], record.subject);
    return {
        entries,
        thresholds: getThresholds(database, module, getModuleVariant(module, entry.params)),
        fallDates: record.falls.map((fall) => fall.date),
        norm: norm && { value: norm.value, label: describeNorm(norm) },
    };
}
