import { getContentType, getFileName } from '@/services/paths';
import type { FileStore, FileWriter } from '@/services/types';

const FREE_BYTES = 8 * 1024 ** 3;

export type FileBytes = Uint8Array<ArrayBuffer>;

function getDirectoryPrefix(directoryPath: string): string {
    return directoryPath === '' || directoryPath.endsWith('/')
        ? directoryPath
        : `${directoryPath}/`;
}

/** Files in memory. A directory exists while it holds a file. */
export class FakeFileStore implements FileStore {
    /** Called after a file is written, or with null after it is removed. */
    onChange?: (path: string, bytes: FileBytes | null) => void;

    private readonly files: Map<string, FileBytes>;

    constructor(entries: Iterable<[string, FileBytes]> = []) {
        this.files = new Map(entries);
    }

    /** Paths of all files, sorted. */
    listPaths(): string[] {
        return [...this.files.keys()].sort();
    }

    async readText(path: string): Promise<string> {
        return new TextDecoder().decode(this.getBytes(path));
    }

    async readBytes(path: string): Promise<FileBytes> {
        return this.getBytes(path).slice();
    }

    async writeText(path: string, text: string): Promise<void> {
        this.setBytes(path, new TextEncoder().encode(text));
    }

    /** The file is empty until the writer is closed. */
    openWriter(path: string): FileWriter {
        const chunks: Uint8Array[] = [];
        this.setBytes(path, new Uint8Array());
        return {
            write: (bytes) => void chunks.push(bytes.slice()),
            close: () => {
                if (this.files.has(path)) {
                    this.setBytes(path, concatenateChunks(chunks));
                }
            },
        };
    }

    async move(sourcePath: string, targetPath: string): Promise<void> {
        if (this.files.has(targetPath)) {
            throw new Error(`targetPath already exists: ${targetPath}`);
        }
        this.setBytes(targetPath, this.getBytes(sourcePath));
        this.deleteFile(sourcePath);
    }

    async remove(path: string): Promise<void> {
        const prefix = getDirectoryPrefix(path);
        for (const filePath of [...this.files.keys()]) {
            if (filePath === path || filePath.startsWith(prefix)) {
                this.deleteFile(filePath);
            }
        }
    }

    getSize(path: string): number | null {
        return this.files.get(path)?.length ?? null;
    }

    listNames(directoryPath: string): string[] {
        const prefix = getDirectoryPrefix(directoryPath);
        const names = [...this.files.keys()]
            .filter((path) => path.startsWith(prefix))
            .map((path) => path.slice(prefix.length).split('/')[0]);
        return [...new Set(names)];
    }

    getFreeBytes(): number {
        return FREE_BYTES;
    }

    getFormPart(path: string): Blob {
        return new File([this.getBytes(path)], getFileName(path), { type: getContentType(path) });
    }

    private getBytes(path: string): FileBytes {
        const bytes = this.files.get(path);
        if (!bytes) {
            throw new Error(`File does not exist: ${path}`);
        }
        return bytes;
    }

    private setBytes(path: string, bytes: FileBytes): void {
        this.files.set(path, bytes);
        this.onChange?.(path, bytes);
    }

    private deleteFile(path: string): void {
        this.files.delete(path);
        this.onChange?.(path, null);
    }
}

function concatenateChunks(chunks: Uint8Array[]): FileBytes {
    const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}
