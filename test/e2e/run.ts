import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

import { strFromU8, unzipSync } from 'fflate';
import type { Browser } from 'playwright-core';

import { runToCompletion } from '@/analysis/computation';
import { walkingModule } from '@/analysis/modules/walking';
import { formatCaptureRows } from '@/export/csv/format';

import { AppPage, launchChromium } from './app-page';
import { startDevServer } from './dev-server';
import { createCapture } from '../../dev/signals/capture';
import { generateWalk } from '../../dev/signals/walking';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'plumbline-e2e-'));
let server: Awaited<ReturnType<typeof startDevServer>>;
let browser: Browser;

before(async () => {
    server = await startDevServer();
    browser = await launchChromium();
});

after(async () => {
    await browser?.close();
    server?.stop();
    rmSync(temporaryDirectory, { recursive: true });
});

/** Runs on empty storage, and fails on any console error. */
function testApp(name: string, run: (app: AppPage) => Promise<void>): void {
    test(name, async () => {
        const app = await AppPage.open(browser, server.url, {
            width: 390,
            height: 844,
            colorScheme: 'light',
        });
        await run(app).finally(() => app.page.context().close());
        assert.deepEqual(app.consoleErrors, []);
    });
}

async function downloadExport(app: AppPage): Promise<string> {
    const download = app.page.waitForEvent('download');
    await app.press(/^Files \/ computer/);
    const filePath = join(temporaryDirectory, (await download).suggestedFilename());
    await (await download).saveAs(filePath);
    return filePath;
}

testApp(
    'a replayed walk gives the same result on screen and from its exported CSV',
    async (app) => {
        const replayPath = join(temporaryDirectory, 'replay.csv');
        const { samples } = generateWalk({ durationS: 10 });
        writeFileSync(
            replayPath,
            runToCompletion(formatCaptureRows(createCapture(walkingModule, { samples }))),
        );
        await app.replayCsv(replayPath);
        await app.addSubject('S-001');

        await app.press(/^Walking test/);
        await app.startTest(5.85);
        await app.pressAndResume('Stop');
        await app.press('Save');
        await app.waitForText(/0\.85\sm\/s lies between/);
        await app.press('Export');
        const analyzeArguments = [
            'run',
            '-s',
            'analyze',
            '--',
            'walking',
            await downloadExport(app),
        ];

        const { results, riskLevel } = JSON.parse(
            execFileSync('npm', analyzeArguments, { encoding: 'utf8' }),
        );
        assert.deepEqual(
            [results.durationS, results.velocityMps, riskLevel],
            [5.85, 5 / 5.85, 'moderate'],
        );
    },
);

testApp('an unsaved recording is offered again after a reload', async (app) => {
    await app.addSubject('S-001');
    await app.press(/^Postural test/);
    await app.startTest(30.1);
    await app.page.clock.resume();
    await app.waitForText('File name');

    await app.page.goto('/');
    await app.press(/^Unsaved recording/);
    await app.press('Save');

    await app.waitForText('Stabilogram');
});

testApp('dragging the slider stops a Timed Up and Go by hand', async (app) => {
    await app.addSubject('S-001');
    await app.press(/^TUG test/);
    await app.startTest(4.2);
    await app.page.clock.resume();

    await app.slideToStop();
    await app.press('Completed');
    await app.press('Save');

    await app.waitForText('Operator, by hand');
});

testApp('a tap on the trend chart opens the nearest result', async (app) => {
    await app.pressInDevPanel('Load a long record');
    await app.press(/^Longitudinal/);
    await app.press(/^Progress/);

    await app.find(/over 500 results/, 'img').click();

    await app.waitForText('Risk score out of 100');
});

testApp('deleting a result that was opened from Progress updates the trend', async (app) => {
    await app.pressInDevPanel('Load demo subjects');
    await app.press(/^S-001/);
    await app.press(/^Progress/);
    await app.press(/^Walking · 0\.86/);

    await app.press('Delete result');
    await app.press('Delete');

    await app.find(/over 5 results/, 'img').waitFor();
    await app.press('Back');
});

testApp('the study export has one summary row per recording', async (app) => {
    await app.pressInDevPanel('Load demo subjects');
    await app.press('Exports', 'tab');
    await app.press(/^Export study/);

    const { 'summary.csv': summary, ...recordings } = unzipSync(
        readFileSync(await downloadExport(app)),
    );

    const [, ...rows] = strFromU8(summary).trim().split('\n');
    assert.notEqual(rows.length, 0);
    assert.equal(rows.length, Object.keys(recordings).length);
});

testApp('the chosen theme replaces the system theme and survives a reload', async (app) => {
    await app.press('Settings', 'tab');
    await app.press(/^Theme/);

    await app.press('Dark', 'radio');
    await app.page.getByRole('radio', { name: 'Dark', checked: true }).waitFor();
    await app.page.reload();

    const title = app.find('Theme', 'heading');
    assert.equal(
        await title.evaluate((element) => getComputedStyle(element).color),
        'rgb(255, 255, 255)',
    );
});
