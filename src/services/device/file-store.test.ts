import { Directory, File, Paths } from 'expo-file-system';

import { createFileStore } from './file-store';
import { testFileStoreContract } from '../../../test/device/file-store-contract';

let storeCount = 0;

testFileStoreContract(() => {
    storeCount += 1;
    return createFileStore(new Directory(Paths.document, `store-${storeCount}`));
});

test('passes no empty chunk to the native file handle', () => {
    const writeBytes = jest.fn();
    jest.spyOn(File.prototype, 'open').mockReturnValueOnce({ writeBytes } as never);
    const writer = createFileStore(Paths.cache).openWriter('study.zip');

    writer.write(Uint8Array.of(1));
    writer.write(new Uint8Array(0));

    expect(writeBytes.mock.calls).toEqual([[Uint8Array.of(1)]]);
});
