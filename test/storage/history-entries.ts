import type { HistoryEntry } from '@/analysis/history/entry';
import { getModule } from '@/analysis/modules';
import type { ModuleId } from '@/analysis/modules';

/** An entry at a local time such as `2026-03-01T10:00`, which is also its id. */
export function createEntry(
    moduleId: ModuleId,
    localTime: string,
    { params, ...fields }: Partial<HistoryEntry> = {},
): HistoryEntry {
    return {
        id: localTime,
        moduleId,
        startedAt: new Date(localTime).toISOString(),
        durationS: 10,
        endReason: 'automatic',
        failureReason: null,
        params: getModule(moduleId).paramsSchema.parse({ ...params }),
        primaryValue: null,
        riskLevel: null,
        sequenceId: null,
        ...fields,
    };
}
