import { runToCompletion } from '@/analysis/computation';
import { evaluateCapture } from '@/analysis/evaluate';
import type { Evaluation } from '@/analysis/evaluate';
import { getModuleVariant } from '@/analysis/module';
import type { AssessmentModule, Capture, ModuleParams, ModuleResults } from '@/analysis/module';
import type { AnalysisOutcome } from '@/analysis/outcome';
import { createSampleTable } from '@/analysis/samples';

/** A capture with the module's default parameters that ended by itself at its last sample. */
export function createCapture<Params extends ModuleParams>(
    module: Pick<AssessmentModule<Params>, 'paramsSchema'>,
    { samples = createSampleTable(0), ...overrides }: Partial<Capture<Params>>,
): Capture<Params> {
    return {
        params: module.paramsSchema.parse({}),
        samples,
        answers: [],
        startS: 0,
        endS: samples.t.at(-1) ?? 0,
        endReason: 'automatic',
        ...overrides,
    };
}

/** Runs the module's analysis on `createCapture(module, overrides)`. */
export function analyzeCapture<Params extends ModuleParams, Results extends ModuleResults>(
    module: AssessmentModule<Params, Results>,
    overrides: Partial<Capture<Params>>,
): AnalysisOutcome<Results> {
    return runToCompletion(module.analyze(createCapture(module, overrides)));
}

/** Evaluates `createCapture(module, overrides)` against the module's default thresholds. */
export function evaluateWithDefaults(
    module: AssessmentModule,
    overrides: Partial<Capture>,
): Evaluation {
    const capture = createCapture(module, overrides);
    const thresholds = module.defaultThresholds[getModuleVariant(module, capture.params)];
    return runToCompletion(evaluateCapture(module, capture, thresholds));
}
