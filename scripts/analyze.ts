import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { getModule, MODULES } from '@/analysis/modules';

import { analyzeCsv, OPTION_NAMES } from './analyze-csv';

const MAX_FILE_SIZE_BYTES = 200e6;

const USAGE = [
    `Usage: npm run -s analyze -- <${MODULES.map(({ id }) => id).join('|')}> <file.csv>`,
    ...OPTION_NAMES.map((option) => `[--${option} <value>]`),
].join(' ');

function readText(filePath: string): string {
    const { size } = statSync(filePath);
    if (size > MAX_FILE_SIZE_BYTES) {
        throw new Error(`The file has ${size} bytes; the limit is ${MAX_FILE_SIZE_BYTES}.`);
    }
    return new TextDecoder().decode(readFileSync(filePath));
}

try {
    const { positionals, values } = parseArgs({
        options: Object.fromEntries(
            OPTION_NAMES.map((name) => [name, { type: 'string' as const }]),
        ),
        allowPositionals: true,
    });
    if (positionals.length !== 2) {
        throw new Error(USAGE);
    }
    const [moduleId, filePath] = positionals;
    const evaluation = analyzeCsv(getModule(moduleId), readText(filePath), values, console.error);
    console.log(JSON.stringify(evaluation, null, 2));
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
}
