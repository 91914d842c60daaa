import { writeSetting } from '@/crud/settings';
import {
    countPendingUploads,
    findNextUpload,
    isDelivered,
    recordUploadAttempt,
} from '@/crud/uploads';
import type { PendingUpload, UploadAttempt } from '@/crud/uploads';
import type { AppServices } from '@/db/database';

import { readEndpoint } from './endpoint';
import type { Endpoint } from './endpoint';
import { postForm } from './post-form';

interface QueueRunOptions {
    /** Checked before each file. */
    isPaused?: () => boolean;
    onAttempt?: (attempt: UploadAttempt) => void;
}

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** 5 s after the first failure, doubling up to 15 minutes. */
export function getRetryDelayMs(consecutiveFailureCount: number): number {
    const exponent = Math.max(consecutiveFailureCount - 1, 0);
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** exponent, MAX_RETRY_DELAY_MS);
}

/** Counts the pending uploads and derives the pending-upload flag from the count. */
export function syncPendingUploadFlag({ database, keyValueStore }: AppServices): number {
    const pendingCount = countPendingUploads(database);
    writeSetting(keyValueStore, 'hasPendingUploads', pendingCount > 0);
    return pendingCount;
}

async function attemptUpload(
    { database, documents, network }: AppServices,
    { assessmentId, fileName, filePath }: PendingUpload,
    endpoint: Endpoint | null,
): Promise<UploadAttempt> {
    if (!endpoint) {
        return { status: 'pending', error: { reason: 'noEndpoint' } };
    }
    if (isDelivered(database, assessmentId, endpoint.url)) {
        return { status: 'done', error: null };
    }
    if (!(await network.isConnected())) {
        return { status: 'pending', error: { reason: 'network' } };
    }
    // Checked after the await above, during which the assessment may have been deleted.
    if (documents.getSize(filePath) === null) {
        return { status: 'failed', error: { reason: 'missingFile', detail: `${fileName}.csv` } };
    }
    const body = new FormData();
    body.append('file', documents.getFormPart(filePath));
    // A stored file never changes, so its assessment id identifies the upload across retries.
    return postForm(network, endpoint, body, { 'Idempotency-Key': assessmentId });
}

/**
 * Sends the pending files one at a time, until none is left, the queue is paused, or an attempt
 * has to be retried later. The caller must not start a second run before this one settles.
 */
export async function runUploadQueue(
    services: AppServices,
    { isPaused, onAttempt }: QueueRunOptions = {},
): Promise<void> {
    const { database } = services;
    while (syncPendingUploadFlag(services) > 0) {
        const endpoint = await readEndpoint(services);
        const upload = findNextUpload(database);
        if (!upload || isPaused?.()) {
            return;
        }
        const attempt = await attemptUpload(services, upload, endpoint);
        recordUploadAttempt(database, upload, endpoint?.url ?? '', attempt);
        onAttempt?.(attempt);
        if (attempt.status === 'pending') {
            return;
        }
    }
}
