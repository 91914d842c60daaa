import { setStringAsync } from 'expo-clipboard';
import { Directory, File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SharedFile, Sharing } from '../types';
import { createParentDirectory } from './file-store';

/** 12 mm, as the report's `@page` rule. */
const PAGE_MARGIN_PT = 34;

const PRINT_OPTIONS = {
    // iOS only. Its default is 0, and expo-print applies `@page` margins only on Android.
    margins: {
        top: PAGE_MARGIN_PT,
        right: PAGE_MARGIN_PT,
        bottom: PAGE_MARGIN_PT,
        left: PAGE_MARGIN_PT,
    },
    // Android only. Without it, the WebView scales the text by the system's font size.
    textZoom: 100,
};

/** Resolves with null when the operator closes Android's directory picker. */
async function pickDirectory(): Promise<Directory | null> {
    try {
        return await Directory.pickDirectoryAsync();
    } catch (error) {
        if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') {
            return null;
        }
        throw error;
    }
}

/**
 * `createFile` lets the document provider choose a free name. `File.copy` would reject when the
 * name exists or, with `overwrite`, delete the operator's earlier export.
 */
async function copyToDirectory(source: File, directory: Directory, mimeType: string) {
    const bytes = await source.bytes();
    const target = directory.createFile(source.name, mimeType);
    try {
        target.write(bytes);
    } catch (error) {
        target.delete();
        throw error;
    }
}

export function createSharing(cacheRoot: Directory): Sharing {
    const shareFile = async ({ cachePath, mimeType }: SharedFile) =>
        shareAsync(new File(cacheRoot, cachePath).uri, { mimeType });

    return {
        shareFile,
        async saveFile(file) {
            if (Platform.OS === 'ios') {
                await shareFile(file);
                return 'shared';
            }
            const directory = await pickDirectory();
            if (!directory) {
                return 'cancelled';
            }
            await copyToDirectory(new File(cacheRoot, file.cachePath), directory, file.mimeType);
            return 'saved';
        },
        async copyText(text) {
            await setStringAsync(text);
        },
        async printToFile(html, cachePath) {
            const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
            const printedFile = new File(uri);
            try {
                const target = new File(cacheRoot, cachePath);
                createParentDirectory(target);
                await printedFile.move(target, { overwrite: true });
            } catch (error) {
                printedFile.delete();
                throw error;
            }
        },
    };
}
