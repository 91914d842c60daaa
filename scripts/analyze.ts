import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { runToCompletion } from '@/analysis/computation';
import { evaluateCapture } from '@/analysis/evaluate';
import { getModule, MODULES } from '@/analysis/modules';
import { parseRecordingCsv } from '@/export/csv/parse';
import { readCapture, readThresholds } from '@/export/csv/summary';

const MAX_FILE_SIZE_BYTES = 200e6;

/** Each option replaces one summary row of the file. */
const SUMMARY_ROW_BY_OPTION: Record<string, string> = {
    'distance-m': 'params.distanceM',
    eyes: 'params.eyes',
    feet: 'params.feet',
    surface: 'params.surface',
    'start-s': 'timing.startS',
    'end-s': 'timing.endS',
};

const USAGE = [
    `Usage: npm run -s analyze -- <${MODULES.map(({ id }) => id).join('|')}> <file.csv>`,
    ...Object.keys(SUMMARY_ROW_BY_OPTION).map((option) => `[--${option} <value>]`),
].join(' ');

function readText(filePath: string): string {
    const { size } = statSync(filePath);
    if (size > MAX_FILE_SIZE_BYTES) {
        throw new Error(`The file has ${size} bytes; the limit is ${MAX_FILE_SIZE_BYTES}.`);
    }
    return new TextDecoder().decode(readFileSync(filePath));
}

function analyzeFile() {
    const options = Object.fromEntries(
        Object.keys(SUMMARY_ROW_BY_OPTION).map((option) => [option, { type: 'string' as const }]),
    );
    const { positionals, values } = parseArgs({ options, allowPositionals: true });
    if (positionals.length !== 2) {
        throw new Error(USAGE);
    }

    const module = getModule(positionals[0]);
    const csv = runToCompletion(parseRecordingCsv(readText(positionals[1])));
    if (csv.summary.module && csv.summary.module !== module.id) {
        // Another module's parameters, timing and thresholds do not apply to this one.
        csv.summary = {};
    }
    if (csv.samples.t.length + csv.answers.length === 0 && !csv.summary.module) {
        throw new Error('Line 2: expected a row of data after the header.');
    }
    for (const [option, value] of Object.entries(values)) {
        csv.summary[SUMMARY_ROW_BY_OPTION[option]] = String(value);
    }
    if (values['end-s'] !== undefined) {
        csv.summary['timing.endReason'] = 'operator';
    }

    const capture = readCapture(module, csv);
    const thresholds = readThresholds(module, capture.params, csv.summary);
    return runToCompletion(evaluateCapture(module, capture, thresholds));
}

try {
    console.log(JSON.stringify(analyzeFile(), null, 2));
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
}
