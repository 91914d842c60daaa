import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { Camera } from './camera';
import { RECORD_TOURS } from './record-tours';
import { reportTour } from './report-tour';
import { SETTINGS_TOURS } from './settings-tours';
import { TEST_TOURS } from './test-tours';
import { AppPage, launchChromium } from '../../test/e2e/app-page';
import { startDevServer } from '../../test/e2e/dev-server';

const TOURS = { ...TEST_TOURS, ...RECORD_TOURS, ...SETTINGS_TOURS, report: reportTour };

const { values: options } = parseArgs({
    options: {
        size: { type: 'string', default: '390x844' },
        'text-scale': { type: 'string', default: '1' },
        theme: { type: 'string' },
        tour: { type: 'string', multiple: true, default: Object.keys(TOURS) },
    },
});

async function captureScreenshots(url: string): Promise<void> {
    const [width, height] = options.size.split('x').map(Number);
    const textScale = Number(options['text-scale']);
    const colorSchemes = (['light', 'dark'] as const).filter(
        (theme) => theme === (options.theme ?? theme),
    );
    const browser = await launchChromium();

    const runTours = async (colorScheme: 'light' | 'dark') => {
        const device = { width, height, colorScheme, textScale };
        const outputDirectory = `screenshots/${options.size}-${100 * textScale}-${colorScheme}`;
        mkdirSync(outputDirectory, { recursive: true });
        for (const [name, runTour] of Object.entries(TOURS).filter(([key]) =>
            options.tour.includes(key),
        )) {
            const app = await AppPage.open(browser, url, device);
            const camera = new Camera(app, device, `${outputDirectory}/${name}`);
            await runTour(app, camera).catch(async (error: unknown) => {
                console.error(`Tour ${name} failed in ${outputDirectory}:`, error);
                process.exitCode = 1;
                await camera.capture('failure');
            });
            await app.page.context().close();
            console.log(`${outputDirectory}/${name}-*`);
        }
    };
    await Promise.all(colorSchemes.map(runTours)).finally(() => browser.close());
}

void startDevServer().then((server) => captureScreenshots(server.url).finally(server.stop));
