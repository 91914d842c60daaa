import { getMetricValue } from '@/analysis/module';
import { getModule, MODULES } from '@/analysis/modules';
import type { Assessment } from '@/crud/assessments';
import type { Subject } from '@/crud/subjects';

import { formatRows } from './csv/format';
import type { Cell } from './csv/format';

interface SummaryRow {
    subject: Subject;
    assessment: Assessment;
    /** Path of the CSV inside the ZIP; null when the file is missing. */
    archivePath: string | null;
}

type Column = [name: string, getCell: (row: SummaryRow) => Cell];

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

const PARAM_KEYS = new Set([
    'sampleRateHz',
    ...MODULES.flatMap((module) => Object.keys(module.paramsSchema.parse({}))),
]);

const METRICS_BY_KEY = new Map(
    MODULES.flatMap((module) => [module.primaryMetric, ...module.secondaryMetrics]).map(
        (metric) => [metric.key, metric],
    ),
);

/** The same columns in every export; a cell that does not apply to a module is empty. */
const COLUMNS: Column[] = [
    ['subjectCode', ({ subject }) => subject.code],
    ['birthYear', ({ subject }) => subject.birthYear],
    ['sex', ({ subject }) => subject.sex],
    ['heightCm', ({ subject }) => subject.heightCm],
    ['assessmentId', ({ assessment }) => assessment.id],
    ['module', ({ assessment }) => assessment.moduleId],
    ['methodVersion', ({ assessment }) => assessment.methodVersion],
    ['startedAt', ({ assessment }) => assessment.startedAt],
    ['recordingDurationS', ({ assessment }) => assessment.durationS],
    ['status', ({ assessment }) => assessment.status],
    ['endReason', ({ assessment }) => assessment.endReason],
    ['failureReason', ({ assessment }) => assessment.failureReason],
    ['primaryMetric', ({ assessment }) => getModule(assessment.moduleId).primaryMetric.key],
    ['primaryValue', ({ assessment }) => assessment.primaryValue],
    ['riskLevel', ({ assessment }) => assessment.riskLevel],
    ['riskScore', ({ assessment }) => assessment.riskScore],
    ['lowRiskLimit', ({ assessment }) => assessment.thresholds.lowRiskLimit],
    ['highRiskLimit', ({ assessment }) => assessment.thresholds.highRiskLimit],
    ['qualityFlags', ({ assessment }) => assessment.qualityFlags.join(' ')],
    ['sequenceId', ({ assessment }) => assessment.sequenceId],
    ['file', ({ archivePath }) => archivePath],
    ...[...PARAM_KEYS].map((key): Column => [
        `params.${key}`,
        ({ assessment }) => assessment.params[key] ?? null,
    ]),
    ...[...METRICS_BY_KEY.values()].map((metric): Column => [
        `results.${metric.key}`,
        ({ assessment }) => getMetricValue(assessment.results, metric),
    ]),
];

export function formatSummaryHeader(): string {
    return BYTE_ORDER_MARK + formatRows([COLUMNS.map(([name]) => name)]);
}

export function formatSummaryRow(row: SummaryRow): string {
    return formatRows([COLUMNS.map(([, getCell]) => getCell(row))]);
}
