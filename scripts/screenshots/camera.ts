import { setTimeout as sleep } from 'node:timers/promises';

import type { AppPage, Device } from '../../test/e2e/app-page';

const SETTLE_MS = 1100;
const KEYBOARD_HEIGHT_RATIO = 0.4;
const MAX_PAGE_HEIGHT = 4000;
const HIDE_DEV_TAB = '[aria-label="Open dev panel"] { display: none }';

/** Saves numbered screenshots of one tour. */
export class Camera {
    private shotCount = 0;

    constructor(
        private readonly app: AppPage,
        private readonly device: Device,
        readonly pathPrefix: string,
    ) {}

    async capture(name: string): Promise<void> {
        await sleep(SETTLE_MS);
        this.shotCount += 1;
        const path = `${this.pathPrefix}-${String(this.shotCount).padStart(2, '0')}-${name}.png`;
        await this.app.page.screenshot({ path, style: HIDE_DEV_TAB });
    }

    /** The screen as the phone shows it, and if it scrolls, all of it as well. */
    async captureWhole(name: string): Promise<void> {
        await this.capture(name);
        const hiddenHeight = await this.app.page.evaluate(() =>
            Math.max(
                ...[...document.querySelectorAll('div')]
                    .filter((element) => getComputedStyle(element).overflowY === 'auto')
                    .map((element) => element.scrollHeight - element.clientHeight),
            ),
        );
        if (hiddenHeight > 0) {
            await this.captureAtHeight(
                `${name}-whole`,
                Math.min(this.device.height + hiddenHeight, MAX_PAGE_HEIGHT),
            );
        }
    }

    /** A browser has no keyboard, so the page shrinks to the height that one would leave. */
    captureAboveKeyboard(name: string): Promise<void> {
        return this.captureAtHeight(
            `${name}-keyboard`,
            Math.round(this.device.height * (1 - KEYBOARD_HEIGHT_RATIO)),
        );
    }

    private async captureAtHeight(name: string, height: number): Promise<void> {
        const { page } = this.app;
        await page.setViewportSize({ width: this.device.width, height });
        await page.evaluate(() => document.activeElement?.scrollIntoView({ block: 'center' }));
        await this.capture(name);
        await page.setViewportSize({ width: this.device.width, height: this.device.height });
    }
}

export type Tour = (app: AppPage, camera: Camera) => Promise<void>;
