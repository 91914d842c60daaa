import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { launchApp, runAction, services } from '../support/app';
import { expectText } from '../support/assertions';
import {
    choose,
    getControl,
    press,
    pressSystemBack,
    pressTwice,
    setFaults,
} from '../support/operator';
import {
    addResult,
    addSubject,
    createTimedWalk,
    listAssessments,
    openNewSubject,
    openResult,
    readLatestCsv,
} from '../support/records';

function listSharedEntries() {
    return Object.keys(unzipSync(services.sharing.sharedFiles[0].bytes)).sort();
}

describe('exporting a result', () => {
    beforeEach(async () => {
        await openResult();
        await press('Export');
    });

    test('shares the stored CSV once, and claims no delivery', async () => {
        await pressTwice('E-mail');

        expectText('Share sheet opened');
        expect(services.sharing.sharedFiles.map(({ bytes }) => strFromU8(bytes))).toEqual([
            await readLatestCsv(),
        ]);
    });

    test.each([
        ['saved', 'Saved'],
        ['cancelled', 'Export cancelled'],
    ])('reports a Files export that was %s', async (saveOutcome, title) => {
        services.sharing.saveOutcome = saveOutcome;

        await press('Files / computer');

        expectText(title);
    });

    test('is listed on the Exports tab', async () => {
        await press('E-mail');
        await press('Done');

        await press('Back');
        await press('Exports', 'tab');

        expectText('S-001 · E-mail');
        expectText('Handed over');
    });

    test('explains a missing file', async () => {
        await services.documents.remove('recordings');

        await press('E-mail');

        expectText(/file is missing from this phone/);
    });

    test('explains a full disk, and can be repeated from the Exports tab', async () => {
        await setFaults({ isDiskFull: true });
        await press('E-mail');
        expectText(/storage is full/);
        await press('Done');
        await setFaults({ isDiskFull: false });

        await pressSystemBack();
        await press('Exports', 'tab');
        await press('Retry');
        await press('E-mail');

        expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
    });

    test('leads to Settings for the cloud without an endpoint', async () => {
        await press('Cloud');

        expect(screen.getByLabelText('Server address')).toBeVisible();
    });

    test('copies a plain summary', async () => {
        await choose('PDF report');

        await press('Copy summary');

        expectText('Summary copied');
        expect(services.sharing.copiedTexts).toEqual([
            expect.stringMatching(/S-001[^]*1\.00\sm\/s/),
        ]);
    });
});

describe('exporting several results', () => {
    let subjectId;

    beforeEach(async () => {
        subjectId = addSubject();
        await addResult(subjectId, createTimedWalk(1), 1);
        await addResult(subjectId, createTimedWalk(1), 2);
        await addResult(addSubject({ code: 'S-002' }), createTimedWalk(1), 3);
    });

    test('zips the files of one subject with a summary', async () => {
        await launchApp(`/subjects/${subjectId}`);

        await press('Export');
        await press('E-mail');

        expect(listSharedEntries()).toEqual([
            expect.stringMatching(/S-001_walking_20270613-100000\.csv$/),
            expect.stringMatching(/S-001_walking_20270614-100000\.csv$/),
            'summary.csv',
        ]);
    });

    test('sends only the chosen files', async () => {
        await launchApp(`/subjects/${subjectId}`);
        await press('Export');

        await choose('Choose');
        expect(getControl('E-mail')).toBeDisabled();
        await press(listAssessments()[1].fileName, 'checkbox');
        await press('E-mail');

        expect(services.sharing.sharedFiles).toMatchObject([
            { cachePath: expect.stringMatching(/20270613-100000\.csv$/) },
        ]);
    });

    test('zips a study by date, with every subject', async () => {
        await launchApp('/exports');
        expectText('No exports yet');

        await press('Export study');
        await press('E-mail');

        expect(listSharedEntries()).toEqual([
            expect.stringContaining('2027-06-12/S-002'),
            expect.stringContaining('2027-06-13/S-001'),
            expect.stringContaining('2027-06-14/S-001'),
            'summary.csv',
        ]);
    });

    test('cancels a study export, and leaves no temporary file', async () => {
        await launchApp('/exports');
        await press('Export study');
        const readBytes = services.documents.readBytes.bind(services.documents);
        let finishRead;
        jest.spyOn(services.documents, 'readBytes').mockImplementationOnce(
            (path) => new Promise((resolve) => (finishRead = () => resolve(readBytes(path)))),
        );
        await press('E-mail');

        await press('Cancel');
        await runAction(finishRead);

        expectText('Export cancelled');
        expect(services.sharing.sharedFiles).toEqual([]);
        expect(services.cache.listPaths()).toEqual([]);
    });
});

describe('exporting from a subject', () => {
    test('offers no destination without recordings', async () => {
        await openNewSubject();

        await press('Export');

        expectText('There are no recordings to export yet.');
        expect(getControl('E-mail')).toBeDisabled();
    });

    test('shares a PDF report with typed text escaped', async () => {
        const subjectId = addSubject({ code: '<b>A&B</b>' });
        await addResult(subjectId, createTimedWalk(1));
        await launchApp(`/subjects/${subjectId}/progress`);

        await press('Report');
        await press('E-mail');

        expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
        expect(services.sharing.printedHtml[0]).toMatch(/&(lt|#60);b&(gt|#62);A&(amp|#38);B/);
        expect(services.sharing.printedHtml[0]).not.toContain('<b>A');
    });
});
