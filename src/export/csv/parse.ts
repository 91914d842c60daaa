import Papa from 'papaparse';

import type { Computation } from '@/analysis/computation';
import { parseDecimal } from '@/analysis/decimal';
import type { Answers } from '@/analysis/module';
import { ABC_ANSWER_SCALE, ABC_ITEM_COUNT } from '@/analysis/modules/abc';
import { mapColumns, SAMPLE_COLUMNS } from '@/analysis/samples';
import type { SampleTable } from '@/analysis/samples';

import { ANSWER_COLUMNS, SUMMARY_PREFIX } from './format';
import { CsvError, findHeader } from './header';
import type { Header } from './header';

export interface RecordingCsv {
    samples: SampleTable;
    /** Empty unless the file is a questionnaire. */
    answers: Answers;
    summary: Record<string, string>;
}

export const MAX_ROW_COUNT = 500_000;

const LINES_PER_STEP = 250;
const MISSING_VALUE_PATTERN = /^\s*(nan|na|n\/a|#n\/a|null|[+-]?inf(inity)?)?\s*$/i;

/** Collects the rows under a header into one numeric array per known column. */
class TableReader {
    readonly summary: Record<string, string> = {};
    readonly lineNumbers: Uint32Array;
    rowCount = 0;
    private readonly columnValues: Float64Array[];

    constructor(
        private readonly header: Header,
        capacity: number,
    ) {
        this.lineNumbers = new Uint32Array(capacity);
        this.columnValues = header.columns.map(() => new Float64Array(capacity));
    }

    readLines(lines: string[], firstLineNumber: number): void {
        const { delimiter } = this.header;
        const parsed = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
        const [error] = parsed.errors;
        if (error) {
            throw new CsvError(`Line ${firstLineNumber + (error.row ?? 0)}: ${error.message}.`);
        }
        parsed.data.forEach((cells, index) => this.readRow(cells, firstLineNumber + index));
    }

    /** A column that the file lacks is all NaN. */
    getColumn(name: string): Float64Array {
        const index = this.header.columns.findIndex((column) => column.name === name);
        return index < 0
            ? new Float64Array(this.rowCount).fill(NaN)
            : this.columnValues[index].subarray(0, this.rowCount);
    }

    private readRow(cells: string[], lineNumber: number): void {
        const firstCell = cells[0].trim();
        if (firstCell.startsWith(SUMMARY_PREFIX)) {
            this.readSummaryRow(cells);
        } else if (firstCell !== '' || cells.some((cell) => cell.trim() !== '')) {
            this.readNumbers(cells, lineNumber);
        }
    }

    /** Also reads `#params.distanceM,7,5`, and a row that kept its comma in a semicolon file. */
    private readSummaryRow(cells: string[]): void {
        const text = cells
            .map((cell) => cell.trim())
            .filter(Boolean)
            .join(',');
        const [metric, ...valueParts] = text.slice(SUMMARY_PREFIX.length).split(',');
        this.summary[metric.trim()] = valueParts.join(',').trim();
    }

    private readNumbers(cells: string[], lineNumber: number): void {
        const { columns, cellCount } = this.header;
        const { columnValues, rowCount } = this;
        if (rowCount === MAX_ROW_COUNT) {
            throw new CsvError(`Line ${lineNumber}: the limit is ${MAX_ROW_COUNT} rows.`);
        }
        if (cells.length < cellCount || cells.slice(cellCount).some((cell) => cell.trim())) {
            throw new CsvError(
                `Line ${lineNumber} has ${cells.length} cells; the header has ${cellCount}.`,
            );
        }
        for (let index = 0; index < columns.length; index++) {
            const cell = cells[columns[index].cellIndex];
            // The unary plus is the fast path. It gives 0 for a blank cell, so 0 is checked again.
            columnValues[index][rowCount] =
                +cell || (cell === '0' ? 0 : parseCell(cell, columns[index].name, lineNumber));
        }
        this.lineNumbers[this.rowCount++] = lineNumber;
    }
}

function parseCell(cell: string, columnName: string, lineNumber: number): number {
    if (cell === '' || MISSING_VALUE_PATTERN.test(cell)) {
        return NaN;
    }
    const value = parseDecimal(cell);
    if (Number.isNaN(value)) {
        throw new CsvError(`Line ${lineNumber}, column ${columnName}: "${cell}" is not a number.`);
    }
    return value;
}

function readAnswers(reader: TableReader): Answers {
    const [itemIndices, values] = ANSWER_COLUMNS.map((name) => reader.getColumn(name));
    const { min, max } = ABC_ANSWER_SCALE;
    const answers: Answers = new Array(ABC_ITEM_COUNT).fill(null);
    itemIndices.forEach((itemIndex, rowIndex) => {
        const value = values[rowIndex];
        const line = `Line ${reader.lineNumbers[rowIndex]}`;
        if (answers[itemIndex - 1] !== null || itemIndices.indexOf(itemIndex) < rowIndex) {
            throw new CsvError(
                `${line}: itemIndex ${itemIndex} is repeated or outside 1-${ABC_ITEM_COUNT}.`,
            );
        }
        if (value < min || value > max) {
            throw new CsvError(`${line}: value ${value} is outside ${min}-${max}.`);
        }
        answers[itemIndex - 1] = Number.isNaN(value) ? null : value;
    });
    return answers;
}

function splitLines(text: string): string[] {
    const lines = text.includes('\r') ? text.split(/\r*\n|\r/) : text.split('\n');
    if (lines.length > MAX_ROW_COUNT) {
        const rowCount = lines.filter((line) => /^\s*"?[-+.\d]/.test(line)).length;
        if (rowCount > MAX_ROW_COUNT) {
            throw new CsvError(`The file has ${rowCount} rows; the limit is ${MAX_ROW_COUNT}.`);
        }
    }
    return lines;
}

/**
 * Reads a recording as the app writes it, or as a spreadsheet saves it again: any common delimiter,
 * decimal commas, quotes, blank lines, lines above the header, and columns in any order.
 */
export function* parseRecordingCsv(text: string): Computation<RecordingCsv> {
    const lines = splitLines(text);
    const header = findHeader(lines);
    const reader = new TableReader(header, Math.min(lines.length, MAX_ROW_COUNT));
    reader.readLines(
        lines.slice(0, header.lineIndex).filter((line) => line.trim().startsWith(SUMMARY_PREFIX)),
        1,
    );
    for (let index = header.lineIndex + 1; index < lines.length; index += LINES_PER_STEP) {
        yield index / lines.length;
        reader.readLines(lines.slice(index, index + LINES_PER_STEP), index + 1);
    }

    const hasSamples = header.columns.some(({ name }) => name === SAMPLE_COLUMNS[0]);
    return {
        samples: mapColumns((name) => (hasSamples ? reader.getColumn(name) : new Float64Array(0))),
        answers: hasSamples ? [] : readAnswers(reader),
        summary: reader.summary,
    };
}
