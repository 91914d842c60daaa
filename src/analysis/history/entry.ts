import type { EndReason, ModuleParams } from '../module';
import type { ModuleId } from '../modules';
import type { FailureReason } from '../outcome';
import type { RiskLevel } from '../risk';

/** What lists and trends need of an assessment. It holds no signal data. */
export interface HistoryEntry {
    id: string;
    moduleId: ModuleId;
    /** ISO 8601 in UTC, so that text order is time order. */
    startedAt: string;
    durationS: number;
    endReason: EndReason;
    failureReason: FailureReason | null;
    params: ModuleParams;
    primaryValue: number | null;
    riskLevel: RiskLevel | null;
    sequenceId: string | null;
}

export type MeasuredEntry = HistoryEntry & { primaryValue: number };

export function isMeasured(entry: HistoryEntry): entry is MeasuredEntry {
    return entry.primaryValue !== null;
}
