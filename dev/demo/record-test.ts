import dayjs from 'dayjs';

import type { Capture } from '@/analysis/module';
import { getModule } from '@/analysis/modules';
import type { ModuleId } from '@/analysis/modules';
import type { AppServices } from '@/db/database';
import { evaluateDraft } from '@/recording/evaluate-draft';
import { saveAssessment } from '@/recording/save-assessment';
import { createId } from '@/services/ids';

import { createCapture } from '../signals/capture';

export interface GeneratedTest extends Partial<Capture> {
    moduleId: ModuleId;
    /** Defaults to now. */
    startedAt?: string;
    sequenceId?: string;
}

export function getTimeDaysAgo(dayCount: number, minute = 0): string {
    return dayjs().subtract(dayCount, 'day').startOf('day').hour(10).minute(minute).toISOString();
}

/** Analyses and saves a generated capture exactly as the app does, and returns its id. */
export async function recordTest(
    services: AppServices,
    subjectId: string,
    {
        moduleId,
        startedAt = new Date().toISOString(),
        sequenceId,
        params,
        ...overrides
    }: GeneratedTest,
): Promise<string> {
    const module = getModule(moduleId);
    const capture = createCapture(module, {
        ...overrides,
        params: module.paramsSchema.parse({ ...params }),
    });
    const draft = {
        id: createId(),
        subjectId,
        moduleId,
        startedAt,
        sequenceId: sequenceId ?? null,
        capture,
    };
    await saveAssessment(services, await evaluateDraft(services.database, draft));
    return draft.id;
}
