import { runToCompletion } from '@/analysis/computation';
import { evaluateCapture } from '@/analysis/evaluate';
import type { Evaluation } from '@/analysis/evaluate';
import { getModuleVariant } from '@/analysis/module';
import type { AssessmentModule } from '@/analysis/module';
import { walkingModule } from '@/analysis/modules/walking';
import { assessSampling } from '@/analysis/signal/quality';
import { buildTimeline } from '@/analysis/signal/timeline';
import { parseRecordingCsv } from '@/export/csv/parse';
import type { RecordingCsv } from '@/export/csv/parse';
import { readCapture, readThresholds } from '@/export/csv/summary';

type Options = Record<string, string | undefined>;
type Warn = (message: string) => void;

/** Each option replaces one summary row of the file. */
const SUMMARY_ROW_BY_OPTION: Record<string, string> = {
    'distance-m': 'params.distanceM',
    eyes: 'params.eyes',
    feet: 'params.feet',
    surface: 'params.surface',
    'start-s': 'timing.startS',
    'end-s': 'timing.endS',
};

export const OPTION_NAMES = Object.keys(SUMMARY_ROW_BY_OPTION);

/** A file whose first sample is later than this does not count its time from the start tone. */
const MAX_FIRST_SAMPLE_S = 1;

/** Whether the result is a time measured from the start tone. */
function isTimed({ primaryMetric, secondaryMetrics }: AssessmentModule): boolean {
    return [primaryMetric, ...secondaryMetrics].some(({ key }) => key === 'durationS');
}

/** The summary rows that the options stand for. */
function convertOptions(module: AssessmentModule, options: Options) {
    const summary: RecordingCsv['summary'] = {};
    for (const [option, value = ''] of Object.entries(options)) {
        const row = SUMMARY_ROW_BY_OPTION[option];
        const [group, field] = row.split('.');
        if (!(group === 'timing' ? isTimed(module) : field in module.paramsSchema.parse({}))) {
            throw new Error(`--${option} does not apply to module ${module.id}.`);
        }
        summary[row] = value;
    }
    if ('end-s' in options) {
        summary['timing.endReason'] = 'operator';
    }
    return summary;
}

/** Refuses a file from which a time could only be guessed, and reports what is assumed. */
function checkTiming(module: AssessmentModule, { samples, summary }: RecordingCsv, warn: Warn) {
    const { timestampsS } = buildTimeline(samples);
    if (timestampsS.length > 1 && assessSampling(timestampsS).measuredRateHz < 1) {
        warn('The file has under one sample per second. Column t must be in seconds.');
    }
    if (isTimed(module) && !summary['timing.startS'] && timestampsS[0] > MAX_FIRST_SAMPLE_S) {
        throw new Error(`Column t begins at ${timestampsS[0]}, not at 0. Pass --start-s.`);
    }
    if (module.id === walkingModule.id && !summary['timing.endS']) {
        throw new Error('The file has no #timing.endS row. Pass --start-s and --end-s.');
    }
    if (module.id === walkingModule.id && !summary['params.distanceM']) {
        warn(`No --distance-m; assuming ${walkingModule.paramsSchema.parse({}).distanceM} m.`);
    }
}

/** Names the option in place of the summary row that it stands for. */
function readCaptureWithOptions(module: AssessmentModule, csv: RecordingCsv, options: Options) {
    try {
        return readCapture(module, csv);
    } catch (error) {
        const message = Object.keys(options).reduce(
            (text, option) => text.replace(`#${SUMMARY_ROW_BY_OPTION[option]}`, `--${option}`),
            (error as Error).message,
        );
        throw new Error(message);
    }
}

/** Analyses the text of a CSV with the app's own reader and analysis. */
export function analyzeCsv(
    module: AssessmentModule,
    text: string,
    options: Options,
    warn: Warn,
): Evaluation {
    const parsed = runToCompletion(parseRecordingCsv(text));
    if (parsed.samples.t.length + parsed.answers.length === 0 && !parsed.summary.module) {
        throw new Error('Line 2: expected a row of data after the header.');
    }
    // Another module's parameters, timing and thresholds do not apply to this one.
    const isSameModule = (parsed.summary.module || module.id) === module.id;
    const file = { ...parsed, summary: isSameModule ? parsed.summary : {} };
    const csv = { ...file, summary: { ...file.summary, ...convertOptions(module, options) } };
    const capture = readCaptureWithOptions(module, csv, options);
    checkTiming(module, csv, warn);

    // The saved thresholds belong to the saved stance.
    const savedVariant = getModuleVariant(module, readCapture(module, file).params);
    const isSameVariant = savedVariant === getModuleVariant(module, capture.params);
    const thresholds = readThresholds(module, capture.params, isSameVariant ? csv.summary : {});
    const evaluation = runToCompletion(evaluateCapture(module, capture, thresholds));

    const { durationS } = evaluation.results;
    const timeLimitS = module.recording?.getTimeLimitS(capture.params) ?? Infinity;
    if (typeof durationS === 'number' && durationS > timeLimitS) {
        throw new Error(
            `The test would last ${durationS} s; the limit is ${timeLimitS} s. ` +
                '--start-s and --end-s are seconds on the axis of column t.',
        );
    }
    return evaluation;
}
