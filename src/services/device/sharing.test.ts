import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileStore } from './file-store';
import { createSharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { cachePath: 'exports/walk.csv', mimeType: 'text/csv' } as const;
const cache = createFileStore(Paths.cache);
const sharing = createSharing(Paths.cache);

beforeEach(async () => {
    jest.restoreAllMocks();
    jest.clearAllMocks();
    await cache.writeText(CSV_FILE.cachePath, 't,accX');
});

test('shares the file by its URI and type', async () => {
    await sharing.shareFile(CSV_FILE);

    expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}exports/walk.csv`, {
        mimeType: 'text/csv',
    });
});

describe('printToFile', () => {
    beforeEach(async () => {
        await cache.writeText('Print/1234.pdf', '%PDF');
        const { uri } = new File(Paths.cache, 'Print/1234.pdf');
        jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
    });

    test('sets the page margins for iOS and the text zoom for Android', async () => {
        await sharing.printToFile('<p>Report</p>', 'reports/S-003.pdf');

        expect(printToFileAsync).toHaveBeenCalledWith({
            html: '<p>Report</p>',
            margins: { top: 34, right: 34, bottom: 34, left: 34 },
            textZoom: 100,
        });
    });

    test('moves the PDF out of the print directory', async () => {
        await sharing.printToFile('<p>Report</p>', 'reports/S-001.pdf');

        expect(await cache.readText('reports/S-001.pdf')).toBe('%PDF');
        expect(cache.listNames('Print')).toEqual([]);
    });

    test('deletes the PDF when it cannot be moved', async () => {
        jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('No space left'));

        await expect(sharing.printToFile('', 'reports/S-002.pdf')).rejects.toThrow('No space');
        expect(cache.listNames('Print')).toEqual([]);
    });
});

if (Platform.OS === 'ios') {
    test('saves through the share sheet', async () => {
        expect(await sharing.saveFile(CSV_FILE)).toBe('shared');
        expect(shareAsync).toHaveBeenCalledTimes(1);
    });
} else {
    const directory = new Directory(Paths.document, 'picked');

    beforeEach(() => {
        directory.create({ overwrite: true });
        jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
    });

    test('saves into the picked directory', async () => {
        expect(await sharing.saveFile(CSV_FILE)).toBe('saved');
        expect(await new File(directory, 'walk.csv').text()).toBe('t,accX');
    });

    test('leaves no partial file in the picked directory', async () => {
        jest.spyOn(File.prototype, 'write').mockImplementation(() => {
            throw new Error('ENOSPC');
        });

        await expect(sharing.saveFile(CSV_FILE)).rejects.toThrow('ENOSPC');
        expect(directory.list()).toEqual([]);
    });

    test('reports a closed picker as cancelled', async () => {
        jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({
            code: 'ERR_PICKER_CANCELLED',
        });

        expect(await sharing.saveFile(CSV_FILE)).toBe('cancelled');
    });

    test('rejects when the picker fails', async () => {
        jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('No activity'));

        await expect(sharing.saveFile(CSV_FILE)).rejects.toThrow('No activity');
    });
}
