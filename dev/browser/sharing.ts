import { setStringAsync } from 'expo-clipboard';

import { getFileName } from '@/services/paths';
import type { SharedFile, Sharing } from '@/services/types';

import type { FakeFileStore } from '../fakes/file-store';

/** Downloads every file. A report arrives as HTML, because only a phone renders it to PDF. */
export function createBrowserSharing(cache: FakeFileStore): Sharing {
    async function downloadFile({ cachePath, mimeType }: SharedFile): Promise<void> {
        const isReport = mimeType === 'application/pdf';
        const bytes = await cache.readBytes(cachePath);
        const link = document.createElement('a');
        link.href = URL.createObjectURL(
            new Blob([bytes], { type: isReport ? 'text/html' : mimeType }),
        );
        link.download = getFileName(cachePath).replace(/\.pdf$/, '.html');
        link.click();
        URL.revokeObjectURL(link.href);
    }

    return {
        shareFile: downloadFile,
        async saveFile(file) {
            await downloadFile(file);
            return 'saved';
        },
        async copyText(text) {
            await setStringAsync(text);
        },
        printToFile: (html, cachePath) => cache.writeText(cachePath, html),
    };
}
