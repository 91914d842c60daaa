import { writeEndpoint } from '@/export/cloud/endpoint';

import { advanceTime, restartApp, services } from '../support/app';
import { expectText } from '../support/assertions';
import {
    answerDialog,
    getControl,
    leaveAppAndReturn,
    press,
    setFaults,
    startTest,
} from '../support/operator';
import { ENDPOINT_URL, openResult } from '../support/records';

function respondWith(status, text = '') {
    services.network.handleRequest = async () => ({ status, text: async () => text });
}

function getRequestCount() {
    return services.network.requests.length;
}

async function queueUpload() {
    await press('Export');
    await press('Cloud');
    await press('Done');
}

async function openExportsTab() {
    await press('Back');
    await press(/^Exports/, 'tab');
}

describe('a cloud upload', () => {
    beforeEach(async () => {
        await writeEndpoint(services, { url: ENDPOINT_URL, token: null });
        await openResult();
    });

    test('is sent once, and not again later', async () => {
        await queueUpload();

        await advanceTime(60);
        await leaveAppAndReturn();
        await openExportsTab();

        expectText('Done');
        expect(getRequestCount()).toBe(1);
    });

    test('puts a badge on the Exports tab until it is done', async () => {
        await setFaults({ isOffline: true });
        await queueUpload();
        await press('Back');
        expect(getControl('Exports, 1 upload pending', 'tab')).toBeVisible();

        await setFaults({ isOffline: false });

        expect(getControl('Exports', 'tab')).toHaveAccessibleName('Exports');
    });

    test('is retried with a doubling delay while the server fails', async () => {
        respondWith(500);
        await queueUpload();
        const requestCounts = [];

        for (const durationS of [4.9, 0.1, 9.9, 0.1, 19.9, 0.1]) {
            await advanceTime(durationS);
            requestCounts.push(getRequestCount());
        }

        expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
    });

    test('stays pending when the server does not answer in 20 s', async () => {
        services.network.handleRequest = (_url, { signal }) =>
            new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
        await queueUpload();
        await openExportsTab();

        await leaveAppAndReturn();
        await advanceTime(20);

        expectText(/did not answer within 20 seconds/);
        expectText('Pending');
        expect(getRequestCount()).toBe(1);
    });

    test('is retried on return to the foreground', async () => {
        respondWith(500);
        await queueUpload();

        await leaveAppAndReturn();

        expect(getRequestCount()).toBe(2);
    });

    test('is retried at launch', async () => {
        respondWith(500);
        await queueUpload();

        await restartApp();
        await press('Exports', 'tab');

        expectText('Done');
    });

    test('fails with the text of a refusal, and can be retried by hand', async () => {
        respondWith(400, 'Unknown study');
        await queueUpload();
        await openExportsTab();
        expectText(/refused the request\. HTTP 400: Unknown study/);

        respondWith(200);
        await press('Retry');

        expectText('Done');
    });

    test('is not sent after it is cancelled', async () => {
        await setFaults({ isOffline: true });
        await queueUpload();
        await openExportsTab();

        await press('Cancel upload');
        await setFaults({ isOffline: false });
        await advanceTime(60);

        expectText('Cancelled');
        expect(getRequestCount()).toBe(0);
    });

    test('is not sent after its result is deleted', async () => {
        await setFaults({ isOffline: true });
        await queueUpload();

        await press('Delete result');
        await answerDialog('Delete');
        await setFaults({ isOffline: false });
        await advanceTime(60);

        expect(getRequestCount()).toBe(0);
    });

    test('waits while a test is recording', async () => {
        await setFaults({ isOffline: true });
        await queueUpload();
        await press('Back');
        await press('S-001');
        await press(/^Walking test/);
        await startTest();

        await setFaults({ isOffline: false });
        await advanceTime(6);
        expect(getRequestCount()).toBe(0);
        await press('Stop');

        expect(getRequestCount()).toBe(1);
    });
});
