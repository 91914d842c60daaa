import { runInSlices } from '@/analysis/computation';
import type { SliceOptions } from '@/analysis/computation';
import { evaluateCapture } from '@/analysis/evaluate';
import type { Evaluation } from '@/analysis/evaluate';
import { getModuleVariant } from '@/analysis/module';
import { getModule } from '@/analysis/modules';
import type { RiskThresholds } from '@/analysis/risk';
import { getThresholds } from '@/crud/risk-thresholds';
import type { Database } from '@/db/database';

import type { Draft } from './drafts';

export interface EvaluatedDraft extends Draft {
    evaluation: Evaluation;
    thresholds: RiskThresholds;
}

/** Analyses a draft against the current thresholds without blocking the JS thread. */
export async function evaluateDraft(
    database: Database,
    draft: Draft,
    options?: SliceOptions,
): Promise<EvaluatedDraft> {
    const module = getModule(draft.moduleId);
    const variant = getModuleVariant(module, draft.capture.params);
    const thresholds = getThresholds(database, module, variant);
    const computation = evaluateCapture(module, draft.capture, thresholds);
    return { ...draft, thresholds, evaluation: await runInSlices(computation, options) };
}
