import { getModule } from '@/analysis/modules';
import { writeSetting } from '@/crud/settings';

import { launchApp, services } from '../support/app';
import { expectText } from '../support/assertions';
import { press } from '../support/operator';
import { addSubject, openNewSubject } from '../support/records';

describe('error screens', () => {
    test('a failed start-up can be retried, and keeps the data', async () => {
        addSubject();
        const createServices = jest
            .fn(async () => services)
            .mockRejectedValueOnce(new Error('The database is locked.'));
        await launchApp('/', createServices);
        expectText('Plumbline could not start');

        await press('Try again');

        expectText('S-001');
    });

    test('a failed read can be retried', async () => {
        const subjectId = addSubject();
        const { sqlite } = services;
        const prepareSync = sqlite.prepareSync.bind(sqlite);
        const spy = jest.spyOn(sqlite, 'prepareSync').mockImplementation((sql) => {
            if (sql.includes('from "falls"')) {
                throw new Error('Disk I/O error.');
            }
            return prepareSync(sql);
        });
        await launchApp(`/subjects/${subjectId}/falls`);
        expectText('This could not be read');

        spy.mockRestore();
        await press('Try again');

        expectText('No falls logged');
    });

    test.each([
        '/unknown/route',
        '/subjects/deleted',
        '/results/deleted',
        '/drafts/deleted',
        '/subjects/deleted/setup/unknown',
        '/settings/thresholds/walking/unknown',
    ])('%s leads back to the subjects', async (url) => {
        await launchApp(url);
        expectText('Nothing here');

        await press('Go to subjects');

        expectText(/^No subjects yet/);
    });

    test('the recording route without a test shows the subjects', async () => {
        await launchApp('/recording');

        expectText(/^No subjects yet/);
    });

    test('a render error leads back to the subjects', async () => {
        jest.spyOn(console, 'error').mockImplementation(() => {});
        // The Settings tab parses this address while it renders.
        writeSetting(services.keyValueStore, 'endpointUrl', 'not an address');
        await launchApp();
        await press('Settings', 'tab');
        expectText('Something went wrong');

        await press('Go to subjects');

        expectText(/^No subjects yet/);
    });

    test('Start works again after a render error at the start of a test', async () => {
        jest.spyOn(console, 'error').mockImplementation(() => {});
        await openNewSubject('setup/walking');
        const spy = jest
            .spyOn(getModule('walking').recording, 'getTimeLimitS')
            .mockImplementation(() => {
                throw new Error('Injected render error.');
            });
        await press('Start');
        spy.mockRestore();
        await press('Go to subjects');

        await press('S-001');
        await press(/^Walking test/);
        await press('Start');

        expectText(/^Get ready/);
    });
});
