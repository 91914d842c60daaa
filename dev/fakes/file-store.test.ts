import { FakeFileStore } from './file-store';
import { testFileStoreContract } from '../../test/device/file-store-contract';

testFileStoreContract(() => new FakeFileStore());
