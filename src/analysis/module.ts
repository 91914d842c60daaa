import type { z } from 'zod';

import type { Computation } from './computation';
import type { AnalysisOutcome } from './outcome';
import type { RiskScale, RiskThresholds } from './risk';
import type { SampleTable } from './samples';

export type ModuleParams = Record<string, string | number | undefined>;
export type ModuleResults = Record<string, unknown>;

export type Unit =
    | 'count'
    | 'ratio'
    | 'percent'
    | 's'
    | 'm'
    | 'mps'
    | 'mps2'
    | 'mps3'
    | 'm2ps4'
    | 'degps'
    | 'perStride'
    | 'stepsPerMin';

/** A numeric field of the results that the app displays. */
export interface Metric {
    key: string;
    unit: Unit;
    decimals: number;
}

export const END_REASONS = ['automatic', 'operator', 'notCompleted'] as const;

/** `automatic`: the time limit or the live monitor ended the test. `operator`: Stop was pressed. */
export type EndReason = (typeof END_REASONS)[number];

/** One questionnaire answer per item, from 0 to 100; null marks a skipped item. */
export type Answers = (number | null)[];

/** Everything that an analysis reads. A saved CSV holds all of it. */
export interface Capture<Params = ModuleParams> {
    params: Params;
    samples: SampleTable;
    answers: Answers;
    /** Time of the start tone on the `t` axis of `samples`; 0 in the app's own recordings. */
    startS: number;
    /** Time at which the recording ended, on the same axis. */
    endS: number;
    endReason: EndReason;
}

export interface LiveUpdate<Live> {
    values: Live;
    /** Ends the recording. */
    isComplete?: boolean;
    /** Each increase plays a tone. */
    repetitionCount?: number;
}

/** Called at the live interval with all samples so far; it may keep state between calls. */
export type LiveMonitor<Live> = (samples: SampleTable) => LiveUpdate<Live>;

export interface RecordingProtocol<Params, Live> {
    /** The recording ends itself after this time. */
    getTimeLimitS(params: Params): number;
    liveIntervalMs: number;
    createLiveMonitor?(params: Params): LiveMonitor<Live>;
}

/** The variant of a module that has one pair of thresholds. */
export const DEFAULT_VARIANT = 'default';

/**
 * The one declaration of an assessment. Recording, saving, the CSV, results, history, trends and
 * the report all work from it.
 */
export interface AssessmentModule<
    Params extends ModuleParams = ModuleParams,
    Results extends ModuleResults = ModuleResults,
    Live = unknown,
    Id extends string = string,
> {
    id: Id;
    /** Stored with each result. Increase it when a change to `analyze` changes a result. */
    methodVersion: number;
    /** Parsing `{}` gives the default parameters. */
    paramsSchema: z.ZodType<Params>;
    /** Every field is optional: a failed or uncompleted test has few results or none. */
    resultsSchema: z.ZodType<Results>;
    /** The metric that the risk thresholds apply to. */
    primaryMetric: Metric;
    secondaryMetrics: Metric[];
    riskScale: RiskScale;
    /** Default thresholds by variant. */
    defaultThresholds: Record<string, RiskThresholds>;
    /** Selects the thresholds; omitted when there is only `DEFAULT_VARIANT`. */
    getVariant?(params: Params): string;
    /** Parameters that must be equal for two results to be compared. */
    comparisonParams: string[];
    /** Smallest published meaningful change of the primary metric, where one exists. */
    meaningfulChange?: number;
    /** Whether a result of this module is enough for an overall level of low. */
    supportsLowOverallRisk: boolean;
    /** Omitted for a questionnaire. */
    recording?: RecordingProtocol<Params, Live>;
    analyze(capture: Capture<Params>): Computation<AnalysisOutcome<Results>>;
}

/** Infers the type parameters of a declaration. */
export function defineModule<
    Params extends ModuleParams,
    Results extends ModuleResults,
    Live,
    const Id extends string,
>(declaration: AssessmentModule<Params, Results, Live, Id>) {
    return declaration;
}

export function getModuleVariant(module: AssessmentModule, params: ModuleParams): string {
    return module.getVariant?.(params) ?? DEFAULT_VARIANT;
}

export function getMetricValue(results: ModuleResults, metric: Metric): number | null {
    const value = results[metric.key];
    return typeof value === 'number' && Number.isFinite(value) ? value : null;
}
