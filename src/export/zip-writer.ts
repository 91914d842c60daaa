import { Deflate, Zip, ZipPassThrough } from 'fflate';

import type { Computation } from '@/analysis/computation';
import type { FileWriter } from '@/services/types';

/** The limits of the ZIP format without the ZIP64 extension, less room for `summary.csv`. */
export const MAX_ZIP_FILE_COUNT = 65_000;
export const MAX_ZIP_CONTENT_BYTES = 4_000_000_000;

const CHUNK_SIZE_BYTES = 16_384;
const DEFLATE_METHOD = 8;

/** Unlike fflate's `ZipDeflate`, it frees its compressor; `Zip` retains every entry until the end. */
class DeflatedEntry extends ZipPassThrough {
    override compression = DEFLATE_METHOD;
    private compressor: Deflate | null = new Deflate({ level: 1 }, (chunk, isFinal) =>
        this.ondata(null, chunk, isFinal),
    );

    protected override process(chunk: Uint8Array, isFinal: boolean): void {
        this.compressor?.push(chunk, isFinal);
        if (isFinal) {
            this.compressor = null;
        }
    }
}

/** Streams entries, one at a time, into a file. */
export class ZipWriter {
    /** Bytes handed to the file so far. */
    sizeBytes = 0;
    private readonly zip: Zip;

    constructor(
        writer: FileWriter,
        private readonly isCompressed: boolean,
    ) {
        this.zip = new Zip((error, chunk) => {
            if (error) {
                throw error;
            }
            writer.write(chunk);
            this.sizeBytes += chunk.length;
        });
    }

    *addEntry(path: string, parts: Iterable<Uint8Array>): Computation<void> {
        const entry = this.isCompressed ? new DeflatedEntry(path) : new ZipPassThrough(path);
        this.zip.add(entry);
        for (const bytes of parts) {
            for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
                entry.push(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
                yield offset / bytes.length;
            }
        }
        entry.push(new Uint8Array(0), true);
    }

    finish(): void {
        this.zip.end();
    }
}
