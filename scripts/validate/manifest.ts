import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runToCompletion } from '@/analysis/computation';
import type { SampleTable } from '@/analysis/samples';
import { parseRecordingCsv } from '@/export/csv/parse';

/** `reference` and `expected` differ by module, so each suite parses them with its own schema. */
const entrySchema = z.object({
    file: z.string(),
    module: z.string(),
    position: z.string().optional(),
    cohort: z.string().optional(),
    reference: z.unknown().optional(),
    expected: z.unknown().optional(),
});

const manifestSchema = z.object({ recordings: z.array(entrySchema) });

export type Recording = z.infer<typeof entrySchema> & { samples: SampleTable };

/** Reads `manifest.json` in `directory`, and the CSV file of each of its entries. */
export function loadRecordings(directory: string): Recording[] {
    const readText = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
    const { recordings } = manifestSchema.parse(JSON.parse(readText('manifest.json')));
    return recordings.map((entry) => ({
        ...entry,
        samples: runToCompletion(parseRecordingCsv(readText(entry.file))).samples,
    }));
}
