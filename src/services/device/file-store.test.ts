import { Directory, Paths } from 'expo-file-system';

import { testFileStoreContract } from '../../../test/device/file-store-contract';
import { createFileStore } from './file-store';

let storeCount = 0;

testFileStoreContract(() => {
    storeCount += 1;
    return createFileStore(new Directory(Paths.document, `store-${storeCount}`));
});
