import type { FileStore, SharedFile, Sharing } from '@/services/types';

type SaveOutcome = Awaited<ReturnType<Sharing['saveFile']>>;

/** A file with the content that it had when it was handed over. */
interface DeliveredFile extends SharedFile {
    bytes: Uint8Array;
}

export class FakeSharing implements Sharing {
    readonly sharedFiles: DeliveredFile[] = [];
    readonly savedFiles: DeliveredFile[] = [];
    readonly copiedTexts: string[] = [];
    readonly printedHtml: string[] = [];
    /** What `saveFile` resolves with. */
    saveOutcome: SaveOutcome = 'saved';

    constructor(private readonly cache: FileStore) {}

    async shareFile(file: SharedFile): Promise<void> {
        this.sharedFiles.push(await this.readFile(file));
    }

    async saveFile(file: SharedFile): Promise<SaveOutcome> {
        if (this.saveOutcome !== 'cancelled') {
            this.savedFiles.push(await this.readFile(file));
        }
        return this.saveOutcome;
    }

    async copyText(text: string): Promise<void> {
        this.copiedTexts.push(text);
    }

    /** Stores the HTML itself at `cachePath`: only a phone renders a PDF. */
    async printToFile(html: string, cachePath: string): Promise<void> {
        this.printedHtml.push(html);
        await this.cache.writeText(cachePath, html);
    }

    private async readFile(file: SharedFile): Promise<DeliveredFile> {
        return { ...file, bytes: await this.cache.readBytes(file.cachePath) };
    }
}
