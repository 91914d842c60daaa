import dayjs from 'dayjs';

import type { Computation } from '@/analysis/computation';
import { getModule } from '@/analysis/modules';
import { roundToDecimals } from '@/analysis/risk';
import { assessSampling } from '@/analysis/signal/quality';
import { buildTimeline } from '@/analysis/signal/timeline';
import { formatCaptureRows, formatSummary } from '@/export/csv/format';
import { flattenGroup, summarizeCapture } from '@/export/csv/summary';
import type { SystemInfo } from '@/services/types';

import type { EvaluatedDraft } from './evaluate-draft';

/** The saved file: the raw data, then the summary rows. Notes are never written. */
export function* formatAssessmentCsv(
    { id, moduleId, startedAt, capture, evaluation, thresholds }: EvaluatedDraft,
    subjectCode: string,
    { deviceModel, appVersion }: SystemInfo,
): Computation<string> {
    const module = getModule(moduleId);
    const { status, failureReason, results, riskLevel, riskScore, qualityFlags } = evaluation;
    const { measuredRateHz } = assessSampling(buildTimeline(capture.samples).timestampsS);
    const summary = formatSummary({
        ...summarizeCapture(module, capture),
        assessmentId: id,
        subjectCode,
        startedAt: dayjs(startedAt).format('YYYY-MM-DDTHH:mm:ss.SSSZ'),
        measuredRateHz: module.recording ? roundToDecimals(measuredRateHz, 2) : null,
        deviceModel,
        appVersion,
        methodVersion: module.methodVersion,
        status,
        failureReason,
        ...flattenGroup('results', results),
        ...flattenGroup('thresholds', thresholds),
        riskLevel,
        riskScore,
        qualityFlags: qualityFlags.join(' '),
    });
    yield 0;
    return (yield* formatCaptureRows(capture)) + summary;
}
