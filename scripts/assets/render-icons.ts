// Renders assets/plumb-bob.svg to the PNG files that app.config.ts names.
// Usage: npx tsx scripts/assets/render-icons.ts <path of Chromium>
import { readFileSync } from 'node:fs';

import { chromium } from 'playwright-core';

const SIZE_PX = 1024;

const IMAGES = [
    // The App Store rejects an icon with an alpha channel.
    { name: 'icon', scale: 1, background: '#38bdf8' },
    // Android can mask everything outside a centred circle of 61% of the width.
    { name: 'adaptive-icon', scale: 0.7, background: 'transparent' },
    // Android 12 masks the splash image to a centred circle of two thirds of the width.
    { name: 'splash', scale: 0.85, background: 'transparent' },
];

async function renderIcons(executablePath: string): Promise<void> {
    const svg = readFileSync('assets/plumb-bob.svg', 'utf8');
    const browser = await chromium.launch({ executablePath });
    const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
    for (const { name, scale, background } of IMAGES) {
        await page.setContent(
            `<style>body { margin: 0; background: ${background} }` +
                `svg { display: block; scale: ${scale} }</style>${svg}`,
        );
        await page.screenshot({
            path: `assets/${name}.png`,
            omitBackground: background === 'transparent',
        });
    }
    await browser.close();
}

void renderIcons(process.argv[2]);
