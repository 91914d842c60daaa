import { listExportRecords } from '@/crud/export-records';
import { writeSetting } from '@/crud/settings';
import { readEndpoint, writeEndpoint } from '@/export/cloud/endpoint';
import { testConnection } from '@/export/cloud/post-form';
import { runUploadQueue } from '@/export/cloud/upload-queue';

import { UploadHandler } from '../upload-handler';
import { createQueue } from './queue-setup';

let handler;
beforeEach(async () => {
    handler = await UploadHandler.start();
});
afterEach(async () => {
    jest.useRealTimers();
    await handler.close();
});

async function uploadWithReply(reply) {
    const { services } = await createQueue(handler);
    handler.reply = reply;
    await runUploadQueue(services);
    return listExportRecords(services.database)[0];
}

describe('the request', () => {
    test('holds the stored file, byte for byte, as its only part', async () => {
        const { services, assessments } = await createQueue(handler);
        const [{ fileName, filePath }] = assessments;

        await runUploadQueue(services);

        expect(handler.requests).toMatchObject([{ method: 'POST', path: '/upload' }]);
        expect(handler.requests[0].parts).toEqual([
            {
                name: 'file',
                fileName: `${fileName}.csv`,
                contentType: 'text/csv',
                bytes: Buffer.from(await services.documents.readBytes(filePath)),
            },
        ]);
    });

    test('carries an Idempotency-Key that is the same for each attempt at a file', async () => {
        const { services, assessments } = await createQueue(handler, 2);
        const [firstId, secondId] = assessments.map(({ id }) => id);
        handler.reply = () => ({ status: handler.requests.length === 0 ? 500 : 200 });

        await runUploadQueue(services);
        await runUploadQueue(services);

        const keys = handler.requests.map(({ headers }) => headers['idempotency-key']);
        expect(keys).toEqual([firstId, secondId, firstId]);
    });

    test('carries the token of its endpoint', async () => {
        const { services } = await createQueue(handler);
        await writeEndpoint(services, { url: handler.url, token: 'secret' });

        await runUploadQueue(services);

        expect(handler.requests[0].headers.authorization).toBe('Bearer secret');
    });

    test('carries no token that was saved for another origin', async () => {
        const { services } = await createQueue(handler);
        await writeEndpoint(services, { url: 'https://clinic.example/upload', token: 'secret' });
        writeSetting(services.keyValueStore, 'endpointUrl', handler.url);

        await runUploadQueue(services);

        expect(handler.requests[0].headers).not.toHaveProperty('authorization');
    });

    test('of a connection test holds no patient data', async () => {
        const { services } = await createQueue(handler);

        const attempt = await testConnection(services.network, await readEndpoint(services));

        expect(attempt.status).toBe('done');
        expect(handler.requests[0].parts).toEqual([
            {
                name: 'connectionTest',
                fileName: null,
                contentType: null,
                bytes: Buffer.from('true'),
            },
        ]);
    });
});

describe('the response', () => {
    test.each([
        [{ status: 200 }, 'done', null],
        [{ status: 201 }, 'done', null],
        [{ status: 204 }, 'done', null],
        [{ status: 500 }, 'pending', { reason: 'serverError', detail: 'HTTP 500' }],
        [
            { status: 503, body: 'Busy' },
            'pending',
            { reason: 'serverError', detail: 'HTTP 503: Busy' },
        ],
        ['drop', 'pending', { reason: 'network' }],
        [{ status: 400, body: 'Bad' }, 'failed', { reason: 'refused', detail: 'HTTP 400: Bad' }],
        [{ status: 401 }, 'failed', { reason: 'refused', detail: 'HTTP 401' }],
        [{ status: 302 }, 'failed', { reason: 'redirect', detail: 'HTTP 302' }],
        [{ status: 307 }, 'failed', { reason: 'redirect', detail: 'HTTP 307' }],
    ])('%j leaves the export %s', async (reply, status, error) => {
        expect(await uploadWithReply(reply)).toMatchObject({ status, error });
    });

    test('is not followed when it redirects', async () => {
        await uploadWithReply({ status: 301 });

        expect(handler.requests).toHaveLength(1);
    });

    test('text is shortened to 200 characters', async () => {
        const { error } = await uploadWithReply({ status: 400, body: 'x'.repeat(100_000) });

        expect(error.detail).toBe(`HTTP 400: ${'x'.repeat(190)}…`);
    });

    test('text loses its HTML tags, styles and scripts', async () => {
        const body = '<style>h1 { color: red }</style><script>go()</script>\n<h1>Too large</h1>';

        const { error } = await uploadWithReply({ status: 413, body });

        expect(error.detail).toBe('HTTP 413: Too large');
    });

    test('is awaited for 20 s, and then the file stays pending', async () => {
        const { services } = await createQueue(handler);
        handler.reply = 'hang';
        jest.useFakeTimers();

        const run = runUploadQueue(services);
        await handler.waitForRequest();
        const { signal } = services.network.requests[0].init;
        jest.advanceTimersByTime(19_999);
        expect(signal.aborted).toBe(false);
        jest.advanceTimersByTime(1);
        await run;

        expect(listExportRecords(services.database)).toMatchObject([
            { status: 'pending', error: { reason: 'timeout' } },
        ]);
    });
});
