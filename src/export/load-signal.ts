import { runInSlices } from '@/analysis/computation';
import type { Computation } from '@/analysis/computation';
import { prepareSignal } from '@/analysis/signal/prepare';
import type { PreparedSignal } from '@/analysis/signal/prepare';
import type { FileStore } from '@/services/types';

import { parseRecordingCsv } from './csv/parse';

/** The signal of a recording's CSV. Null when its samples are unusable. */
export function* parseSignal(text: string): Computation<PreparedSignal | null> {
    const { samples } = yield* parseRecordingCsv(text);
    const { signal } = yield* prepareSignal(samples);
    return signal;
}

/** Reads a saved recording without blocking the JS thread. */
export async function loadSignal(
    documents: FileStore,
    filePath: string,
    abortSignal?: AbortSignal,
): Promise<PreparedSignal | null> {
    return runInSlices(parseSignal(await documents.readText(filePath)), { signal: abortSignal });
}
