import type { ExportError } from '@/crud/export-records';

/** A failed export, with the reason that the operator is shown. */
export class ExportFailure extends Error {
    override name = 'ExportFailure';

    constructor(readonly exportError: ExportError) {
        super(`Export failed: ${JSON.stringify(exportError)}.`);
    }
}
