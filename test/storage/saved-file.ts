import { runToCompletion } from '@/analysis/computation';
import { evaluateCapture } from '@/analysis/evaluate';
import type { Evaluation } from '@/analysis/evaluate';
import { getModule } from '@/analysis/modules';
import type { Assessment } from '@/crud/assessments';
import { parseRecordingCsv } from '@/export/csv/parse';
import { readCapture, readThresholds } from '@/export/csv/summary';

/** Analyses a saved CSV from nothing but its text. */
export function reanalyzeCsv(text: string): Evaluation {
    const csv = runToCompletion(parseRecordingCsv(text));
    const module = getModule(csv.summary.module);
    const capture = readCapture(module, csv);
    const thresholds = readThresholds(module, capture.params, csv.summary);
    return runToCompletion(evaluateCapture(module, capture, thresholds));
}

export function getStoredEvaluation(assessment: Assessment): Evaluation {
    const { failureReason, results, riskLevel, riskScore, qualityFlags } = assessment;
    const status = assessment.status === 'saved' ? 'valid' : 'failed';
    return { status, failureReason, results, riskLevel, riskScore, qualityFlags };
}
