import { runInSlices } from '@/analysis/computation';
import { prepareSignal } from '@/analysis/signal/prepare';
import type { PreparedSignal } from '@/analysis/signal/prepare';
import type { FileStore } from '@/services/types';

import { parseRecordingCsv } from './csv/parse';

/** Reads a saved recording without blocking the JS thread. Null when its samples are unusable. */
export async function loadSignal(
    documents: FileStore,
    filePath: string,
    abortSignal?: AbortSignal,
): Promise<PreparedSignal | null> {
    const options = { signal: abortSignal };
    const { samples } = await runInSlices(
        parseRecordingCsv(await documents.readText(filePath)),
        options,
    );
    const { signal } = await runInSlices(prepareSignal(samples), options);
    return signal;
}
