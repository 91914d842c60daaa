import { readFileSync } from 'node:fs';

import type { Tour } from './camera';

const SUBJECTS = {
    full: /^S-001/,
    declining: /^S-002/,
    sparse: /^S-003/,
    'long-name': /^Longitudinal/,
};

/** In a browser the report downloads as HTML, which Chromium then prints on both paper sizes. */
export const reportTour: Tour = async (app, camera) => {
    await app.pressInDevPanel('Load demo subjects');
    await app.pressInDevPanel('Load a long record');
    const reportPage = await app.page.context().newPage();
    for (const [name, code] of Object.entries(SUBJECTS)) {
        await app.page.bringToFront();
        await app.press(code);
        await app.press('Export');
        await app.press('PDF report', 'radio');
        const download = app.page.waitForEvent('download');
        await app.press(/^Files/);
        await reportPage.setContent(readFileSync(await (await download).path(), 'utf8'));
        for (const format of ['A4', 'Letter']) {
            await reportPage.pdf({ path: `${camera.pathPrefix}-${name}-${format}.pdf`, format });
        }
        await app.press('Done');
        await app.press('Back');
    }
};
