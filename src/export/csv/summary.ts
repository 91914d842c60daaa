import { z } from 'zod';

import { parseDecimal } from '@/analysis/decimal';
import { END_REASONS, getModuleVariant } from '@/analysis/module';
import type { AssessmentModule, Capture, ModuleParams } from '@/analysis/module';
import { riskThresholdsSchema } from '@/analysis/risk';
import type { RiskThresholds } from '@/analysis/risk';
import { buildTimeline } from '@/analysis/signal/timeline';

import type { Cell, Summary } from './format';
import { CsvError } from './header';
import type { RecordingCsv } from './parse';

const CSV_FORMAT_VERSION = 1;

type SummaryText = RecordingCsv['summary'];

function toCell(value: unknown): Cell {
    return typeof value === 'string' || typeof value === 'number' ? value : JSON.stringify(value);
}

/** Names each field `<group>.<field>`. Arrays and objects become JSON. */
export function flattenGroup(group: string, fields: object): Summary {
    return Object.fromEntries(
        Object.entries(fields)
            .filter(([, value]) => value !== undefined)
            .map(([field, value]) => [`${group}.${field}`, toCell(value)]),
    );
}

function readGroup(group: string, summary: SummaryText): ModuleParams {
    const prefix = `${group}.`;
    return Object.fromEntries(
        Object.entries(summary)
            .filter(([metric]) => metric.startsWith(prefix))
            .map(([metric, text]) => {
                const value = parseDecimal(text);
                return [metric.slice(prefix.length), Number.isNaN(value) ? text : value];
            }),
    );
}

function parseRows<Output>(schema: z.ZodType<Output>, group: string, fields: ModuleParams): Output {
    const { data, error } = schema.safeParse(fields);
    if (error) {
        const [{ path, message }] = error.issues;
        const value = JSON.stringify(fields[String(path[0])]);
        throw new CsvError(`#${group}.${path.join('.')} is ${value}. ${message}.`);
    }
    return data;
}

const timingSchema = z.object({
    startS: z.number().optional(),
    endS: z.number().optional(),
    endReason: z.enum(END_REASONS).default('automatic'),
});

/** The summary rows from which `readCapture` restores a capture. */
export function summarizeCapture(module: AssessmentModule, capture: Capture): Summary {
    const { params, startS, endS, endReason } = capture;
    return {
        formatVersion: CSV_FORMAT_VERSION,
        module: module.id,
        ...flattenGroup('params', params),
        ...flattenGroup('timing', { startS, endS, endReason }),
    };
}

function assertCompatible(module: AssessmentModule, { summary, answers }: RecordingCsv): void {
    if (Number(summary.formatVersion) > CSV_FORMAT_VERSION) {
        throw new CsvError(
            `#formatVersion is ${summary.formatVersion}; this app reads up to ${CSV_FORMAT_VERSION}.`,
        );
    }
    const isQuestionnaire = answers.length > 0;
    if (isQuestionnaire === Boolean(module.recording)) {
        const expected = module.recording ? 't, accX, accY, accZ' : 'itemIndex, value';
        throw new CsvError(`Module ${module.id} expects a header with the columns ${expected}.`);
    }
}

/**
 * Restores the input of an analysis. Without summary rows the parameters are the defaults, and the
 * test runs from time 0 to the last sample.
 */
export function readCapture(module: AssessmentModule, csv: RecordingCsv): Capture {
    assertCompatible(module, csv);
    const { samples, answers, summary } = csv;
    const params = parseRows(module.paramsSchema, 'params', readGroup('params', summary));
    const timing = parseRows(timingSchema, 'timing', readGroup('timing', summary));
    const { startS = 0, endS = buildTimeline(samples).timestampsS.at(-1) ?? 0, endReason } = timing;
    return { params, samples, answers, startS, endS, endReason };
}

/** The thresholds that the file was saved with, or else the defaults. */
export function readThresholds(
    module: AssessmentModule,
    params: ModuleParams,
    summary: SummaryText,
): RiskThresholds {
    const defaults = module.defaultThresholds[getModuleVariant(module, params)];
    return parseRows(riskThresholdsSchema, 'thresholds', {
        ...defaults,
        ...readGroup('thresholds', summary),
    });
}
