import Papa from 'papaparse';

import { SAMPLE_COLUMNS } from '@/analysis/samples';

import { ANSWER_COLUMNS } from './format';

/** A file that cannot be read. The message names the line or the column. */
export class CsvError extends Error {
    override name = 'CsvError';
}

export interface Header {
    lineIndex: number;
    delimiter: string;
    /** Number of cells up to the last one that has a name. */
    cellCount: number;
    /** The columns that the app knows; others are ignored. */
    columns: { name: string; cellIndex: number }[];
}

const KNOWN_COLUMNS: string[] = [...SAMPLE_COLUMNS, ...ANSWER_COLUMNS];
const REQUIRED_SAMPLE_COLUMNS = ['t', 'accX', 'accY', 'accZ'];
const MAX_HEADER_LINE_NUMBER = 100;

function parseHeaderLine(line: string, lineIndex: number): Header {
    const { data, meta } = Papa.parse<string[]>(line);
    const cells = (data[0] ?? []).map((cell) => cell.trim().toLowerCase());
    const columns = cells.flatMap((cell, cellIndex) => {
        const name = KNOWN_COLUMNS.find((known) => known.toLowerCase() === cell);
        return name ? [{ name, cellIndex }] : [];
    });
    const cellCount = cells.findLastIndex((cell) => cell !== '') + 1;
    return { lineIndex, delimiter: meta.delimiter, cellCount, columns };
}

function assertColumns({ columns, lineIndex }: Header): void {
    const names = columns.map(({ name }) => name);
    const repeated = names.find((name, index) => names.indexOf(name) !== index);
    if (repeated) {
        throw new CsvError(`Line ${lineIndex + 1}: column ${repeated} appears twice.`);
    }
    const required = names.includes(ANSWER_COLUMNS[0]) ? ANSWER_COLUMNS : REQUIRED_SAMPLE_COLUMNS;
    const missing = required.filter((name) => !names.includes(name));
    if (missing.length > 0) {
        throw new CsvError(`Line ${lineIndex + 1}: the header lacks column ${missing.join(', ')}.`);
    }
}

/** The header is the first line that names at least two known columns. */
export function findHeader(lines: string[]): Header {
    for (const [lineIndex, line] of lines.slice(0, MAX_HEADER_LINE_NUMBER).entries()) {
        const header = parseHeaderLine(line, lineIndex);
        if (header.columns.length >= 2) {
            assertColumns(header);
            return header;
        }
    }
    throw new CsvError(
        `Line 1: expected a header with the columns ${REQUIRED_SAMPLE_COLUMNS.join(', ')} ` +
            `(a recording) or ${ANSWER_COLUMNS.join(', ')} (a questionnaire).`,
    );
}
