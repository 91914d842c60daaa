import Papa from 'papaparse';

import type { Computation } from '@/analysis/computation';
import type { Answers, Capture } from '@/analysis/module';
import { SAMPLE_COLUMNS } from '@/analysis/samples';
import type { SampleTable } from '@/analysis/samples';

export type Cell = string | number | null;

/** The `#metric,value` rows at the end of a recording, by metric name. */
export type Summary = Record<string, Cell>;

export const ANSWER_COLUMNS = ['itemIndex', 'value'] as const;
export const SUMMARY_PREFIX = '#';

const ROWS_PER_STEP = 250;

function removeLineBreaks(cell: Cell): Cell {
    return typeof cell === 'string' ? cell.replace(/[\r\n\u2028\u2029]+/g, ' ') : cell;
}

/**
 * One line per row. Text that a spreadsheet would run as a formula gets a leading apostrophe;
 * numbers never do.
 */
export function formatRows(rows: Cell[][]): string {
    const cells = rows.map((row) => row.map(removeLineBreaks));
    return `${Papa.unparse(cells, { newline: '\n', escapeFormulae: true })}\n`;
}

function formatSampleRange(columns: Float64Array[], startIndex: number, endIndex: number): string {
    const lines: string[] = [];
    for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex++) {
        lines.push(columns.map((column) => column[rowIndex]).join(','));
    }
    return `${lines.join('\n').replaceAll('NaN', '')}\n`;
}

/** The header and one line per sample. A missing channel is an empty cell. */
function* formatSamples(samples: SampleTable): Computation<string> {
    const columns = SAMPLE_COLUMNS.map((column) => samples[column]);
    const rowCount = samples.t.length;
    const chunks = [formatRows([[...SAMPLE_COLUMNS]])];
    for (let startIndex = 0; startIndex < rowCount; startIndex += ROWS_PER_STEP) {
        const endIndex = Math.min(startIndex + ROWS_PER_STEP, rowCount);
        chunks.push(formatSampleRange(columns, startIndex, endIndex));
        yield endIndex / rowCount;
    }
    return chunks.join('');
}

function formatAnswers(answers: Answers): string {
    return formatRows([[...ANSWER_COLUMNS], ...answers.map((value, index) => [index + 1, value])]);
}

/** The raw data of a recording or a questionnaire, with its header. */
export function* formatCaptureRows({ samples, answers }: Capture): Computation<string> {
    return answers.length > 0 ? formatAnswers(answers) : yield* formatSamples(samples);
}

export function formatSummary(summary: Summary): string {
    return formatRows(
        Object.entries(summary).map(([metric, value]) => [SUMMARY_PREFIX + metric, value]),
    );
}
