import { openDatabase } from '@/db/database';
import type { AppServices } from '@/db/database';
import type { Services } from '@/services/types';

import { recoverStorage } from './file-cleanup';

/** Start-up: migrates the database and repairs what a killed process left behind. */
export async function openStorage<Input extends Services>(
    services: Input,
): Promise<Input & AppServices> {
    const appServices = { ...services, database: await openDatabase(services.sqlite) };
    await recoverStorage(appServices);
    return appServices;
}
