import { listExportRecords } from '@/crud/export-records';
import { readSetting } from '@/crud/settings';
import { setUndeliveredStatus } from '@/crud/uploads';
import { writeEndpoint } from '@/export/cloud/endpoint';
import { getRetryDelayMs, runUploadQueue } from '@/export/cloud/upload-queue';
import { deleteAssessment, deleteSubject } from '@/recording/delete-records';

import { restartStorage } from '../storage/app-storage';
import { UploadHandler } from '../upload-handler';
import { createQueue, enqueueExport } from './queue-setup';

let handler;
beforeEach(async () => {
    handler = await UploadHandler.start();
});
afterEach(async () => {
    await handler.close();
});

const getLatestExport = ({ database }) => listExportRecords(database)[0];
const getKey = (request) => request.headers['idempotency-key'];
const listSentIds = () => handler.requests.map(getKey);

function replyInOrder(...statuses) {
    handler.reply = () => ({ status: statuses.shift() ?? 200 });
}

test('starts a file only after the previous one is answered', async () => {
    const { services } = await createQueue(handler, 3);
    const startedCounts = [];
    handler.reply = () => {
        startedCounts.push(services.network.requests.length);
        return { status: 200 };
    };

    await runUploadQueue(services);

    expect(startedCounts).toEqual([1, 2, 3]);
});

test('sends nothing while offline, and everything after reconnecting', async () => {
    const { services } = await createQueue(handler, 2);
    services.faults.setState({ isOffline: true });
    await runUploadQueue(services);
    expect(getLatestExport(services)).toMatchObject({ status: 'pending', uploadedCount: 0 });

    services.faults.setState({ isOffline: false });
    await runUploadQueue(services);

    expect(getLatestExport(services)).toMatchObject({
        status: 'done',
        error: null,
        uploadedCount: 2,
    });
});

test('waits for an endpoint', async () => {
    const { services } = await createQueue(handler);
    await writeEndpoint(services, null);

    await runUploadQueue(services);

    expect(getLatestExport(services)).toMatchObject({
        status: 'pending',
        error: { reason: 'noEndpoint' },
    });
});

test('continues after a restart with the files that are not done', async () => {
    const { services, assessments } = await createQueue(handler, 2);
    replyInOrder(200, 500);
    await runUploadQueue(services);

    await runUploadQueue(await restartStorage(services));

    expect(listSentIds()).toEqual([0, 1, 1].map((index) => assessments[index].id));
});

test('does not resend a delivered file that is exported again', async () => {
    const { services, assessments } = await createQueue(handler);
    await runUploadQueue(services);
    enqueueExport(services, assessments);

    await runUploadQueue(services);

    expect(handler.requests).toHaveLength(1);
    expect(getLatestExport(services).status).toBe('done');
});

test('sends a delivered file to a new endpoint when it is exported again', async () => {
    const { services, assessments } = await createQueue(handler);
    await runUploadQueue(services);
    await writeEndpoint(services, { url: `${handler.url}/v2`, token: null });
    enqueueExport(services, assessments);

    await runUploadQueue(services);

    expect(handler.requests.map(({ path }) => path)).toEqual(['/upload', '/upload/v2']);
});

test('starts no further file once it is paused', async () => {
    const { services } = await createQueue(handler, 3);

    await runUploadQueue(services, { isPaused: () => handler.requests.length > 0 });

    expect(getLatestExport(services)).toMatchObject({ status: 'pending', uploadedCount: 1 });
});

test.each([
    [500, true],
    [200, false],
    [400, false],
])('after a %i the pending-upload flag is %s', async (status, expected) => {
    const { services } = await createQueue(handler);
    replyInOrder(status);

    await runUploadQueue(services);

    expect(readSetting(services.keyValueStore, 'hasPendingUploads')).toBe(expected);
});

test('a cancel during a request stops the export, whatever the server answers', async () => {
    const { services, exportId } = await createQueue(handler, 2);
    handler.reply = () => {
        setUndeliveredStatus(services.database, exportId, 'cancelled');
        return { status: 500 };
    };

    await runUploadQueue(services);
    await runUploadQueue(services);

    expect(handler.requests).toHaveLength(1);
    expect(getLatestExport(services)).toMatchObject({ status: 'cancelled', error: null });
});

test('a refused file is sent again only by a retry, and without the delivered ones', async () => {
    const { services, assessments, exportId } = await createQueue(handler, 2);
    replyInOrder(400);
    await runUploadQueue(services);
    await runUploadQueue(services);
    expect(getLatestExport(services)).toMatchObject({ status: 'failed', uploadedCount: 1 });

    setUndeliveredStatus(services.database, exportId, 'pending');
    await runUploadQueue(services);

    expect(listSentIds()).toEqual([0, 1, 0].map((index) => assessments[index].id));
    expect(getLatestExport(services)).toMatchObject({ status: 'done', error: null });
});

test('a failed export shows its refusal, not a later error that a retry overcame', async () => {
    const { services } = await createQueue(handler, 2);
    replyInOrder(400, 500);

    await runUploadQueue(services);
    await runUploadQueue(services);

    expect(getLatestExport(services)).toMatchObject({
        status: 'failed',
        error: { reason: 'refused' },
    });
});

test('a missing file fails by name, and the others are sent', async () => {
    const { services, assessments } = await createQueue(handler, 2);
    await services.documents.remove(assessments[0].filePath);

    await runUploadQueue(services);

    expect(getLatestExport(services)).toMatchObject({
        status: 'failed',
        uploadedCount: 1,
        error: { reason: 'missingFile', detail: `${assessments[0].fileName}.csv` },
    });
});

test('deleting an assessment removes its queued upload', async () => {
    const { services, assessments } = await createQueue(handler, 2);

    await deleteAssessment(services, assessments[0]);
    await runUploadQueue(services);

    expect(listSentIds()).toEqual([assessments[1].id]);
    expect(getLatestExport(services)).toMatchObject({ status: 'done', fileCount: 1 });
});

test('deleting an uploaded assessment leaves its export on record as done', async () => {
    const { services, assessments } = await createQueue(handler, 1);
    await runUploadQueue(services);

    await deleteAssessment(services, assessments[0]);

    expect(getLatestExport(services)).toMatchObject({
        status: 'done',
        fileCount: 1,
        uploadedCount: 1,
    });
});

test('deleting a subject while the queue runs sends none of its files', async () => {
    const { services, subjectId } = await createQueue(handler, 2);
    services.network.isConnected = async () => {
        await deleteSubject(services, subjectId);
        return true;
    };

    await runUploadQueue(services);

    expect(handler.requests).toEqual([]);
    expect(listExportRecords(services.database)).toEqual([]);
});

test('the retry delay doubles from 5 s and stops at 15 minutes', () => {
    expect([1, 2, 3, 9, 5000].map(getRetryDelayMs)).toEqual([5e3, 10e3, 20e3, 900e3, 900e3]);
});
