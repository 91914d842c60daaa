import { testFileStoreContract } from '../../test/device/file-store-contract';
import { FakeFileStore } from './file-store';

testFileStoreContract(() => new FakeFileStore());
