import { randomLcg } from 'd3-random';

import { listExportRecords } from '@/crud/export-records';
import { countPendingUploads, isDelivered } from '@/crud/uploads';
import { UPLOAD_TIMEOUT_MS } from '@/export/cloud/post-form';
import { runUploadQueue } from '@/export/cloud/upload-queue';

import { addAssessment, addSubject, restartStorage } from '../storage/app-storage';
import { UploadHandler } from '../upload-handler';
import { createQueue, enqueueExport } from './queue-setup';

const getKey = (request) => request.headers['idempotency-key'];

let handler;
beforeAll(async () => {
    handler = await UploadHandler.start();
});
afterAll(() => {
    jest.useRealTimers();
    return handler.close();
});

test('200 uploads survive random 500s, timeouts, disconnects and restarts', async () => {
    const queue = await createQueue(handler, 10);
    let { services } = queue;
    const assessments = [...queue.assessments];
    while (assessments.length < 200) {
        const subjectId = addSubject(services, `S-${assessments.length}`);
        for (let index = 0; index < 10; index++) {
            assessments.push(await addAssessment(services, subjectId));
        }
        enqueueExport(services, assessments.slice(-10));
    }
    const getRandom = randomLcg(5);
    const isAccepted = (id) =>
        handler.requests.some((sent) => getKey(sent) === id && sent.reply.status === 200);
    const violations = [];
    jest.useFakeTimers();
    handler.reply = () =>
        [{ status: 500 }, 'hang', 'drop'][Math.floor(getRandom() * 10)] ?? { status: 200 };

    // A restart copies the disk while a request is open, so the copy never learns the answer.
    let nextServices = null;
    services.network.handleRequest = async (url, init) => {
        const id = init.headers['Idempotency-Key'];
        if (isDelivered(services.database, id, url)) {
            violations.push(`${id} was sent after it was done`);
        }
        nextServices = getRandom() < 0.05 ? await restartStorage(services) : null;
        handler.waitForRequest().then(({ reply }) => {
            jest.advanceTimersByTime(reply === 'hang' ? UPLOAD_TIMEOUT_MS : 0);
        });
        return handler.fetch(url, init);
    };
    const onAttempt = ({ status }) => {
        const id = getKey(handler.requests.at(-1));
        if (status === 'done' && !isAccepted(id)) {
            violations.push(`${id} was done without a 2xx`);
        }
    };
    while (countPendingUploads(services.database) > 0) {
        await runUploadQueue(services, { isPaused: () => nextServices !== null, onAttempt });
        [services, nextServices] = [nextServices ?? services, null];
    }

    expect(violations).toEqual([]);
    expect(new Set(listExportRecords(services.database).map(({ status }) => status))).toEqual(
        new Set(['done']),
    );
    for (const { id, filePath } of assessments) {
        const request = handler.requests.find(
            (sent) => getKey(sent) === id && sent.reply.status === 200,
        );
        expect(request.parts[0].bytes.equals(await services.documents.readBytes(filePath))).toBe(
            true,
        );
    }
});
