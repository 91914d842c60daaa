import { Directory, Paths } from 'expo-file-system';

import { createFileStore } from './file-store';
import { testFileStoreContract } from '../../../test/device/file-store-contract';

let storeCount = 0;

testFileStoreContract(() => {
    storeCount += 1;
    return createFileStore(new Directory(Paths.document, `store-${storeCount}`));
});
