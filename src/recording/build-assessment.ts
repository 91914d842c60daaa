import { getModule } from '@/analysis/modules';
import { roundToDecimals } from '@/analysis/risk';
import type { NewAssessment } from '@/crud/assessments';

import type { EvaluatedDraft } from './evaluate-draft';

/** The database row of a draft. */
export function buildAssessment(
    draft: EvaluatedDraft,
    fileName: string,
    filePath: string,
): NewAssessment {
    const { id, subjectId, moduleId, startedAt, sequenceId, thresholds } = draft;
    const { params, startS, endS, endReason } = draft.capture;
    const { status, ...evaluation } = draft.evaluation;
    return {
        ...{ id, subjectId, moduleId, startedAt, sequenceId, thresholds, params, endReason },
        ...evaluation,
        status: status === 'valid' ? 'saved' : 'failed',
        methodVersion: getModule(moduleId).methodVersion,
        durationS: roundToDecimals(endS - startS, 3),
        fileName,
        filePath,
        note: '',
    };
}
