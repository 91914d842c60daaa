import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { chromium } from 'playwright-core';
import type { Browser, Locator, Page } from 'playwright-core';

export interface Device {
    width: number;
    height: number;
    colorScheme: 'light' | 'dark';
    textScale?: number;
}

type Role = Parameters<Page['getByRole']>[0];

const FIRST_BUNDLE_TIMEOUT_MS = 300_000;
const SHEET_ANIMATION_MS = 1000;
const ACTION_TIMEOUT_MS = 45_000;

/** A phone with a notch from this height on, and one with a plain status bar below it. */
const NOTCHED_MIN_HEIGHT = 800;

/** Uses `CHROMIUM_PATH`, or else the `chromium` on the PATH. */
export function launchChromium(): Promise<Browser> {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
    return chromium.launch({ executablePath });
}

/** The dev entry in a phone-sized page, driven as an operator would, on a controllable clock. */
export class AppPage {
    readonly consoleErrors: string[] = [];

    private constructor(readonly page: Page) {
        page.setDefaultTimeout(ACTION_TIMEOUT_MS);
        page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
        page.on('console', (message) => {
            if (message.type() === 'error') {
                this.consoleErrors.push(message.text());
            }
        });
    }

    /** Each call starts with empty storage. */
    static async open(
        browser: Browser,
        url: string,
        { width, height, colorScheme, textScale = 1 }: Device,
    ) {
        const context = await browser.newContext({
            viewport: { width, height },
            colorScheme,
            deviceScaleFactor: 2,
            baseURL: url,
        });
        const app = new AppPage(await context.newPage());
        const devtools = await context.newCDPSession(app.page);
        const insets = height >= NOTCHED_MIN_HEIGHT ? { top: 47, bottom: 34 } : { top: 20 };
        await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await app.page.clock.install();
        await app.page.goto(`/?textScale=${textScale}`, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
        await app.waitForText('Subjects');
        return app;
    }

    /** Screens lower in the stack stay in the document, so only visible elements count. */
    find(name: string | RegExp, role: Role = 'button'): Locator {
        return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
    }

    press(name: string | RegExp, role: Role = 'button'): Promise<void> {
        return this.find(name, role).click();
    }

    fill(label: string, text: string): Promise<void> {
        return this.page
            .getByLabel(label, { exact: true })
            .filter({ visible: true })
            .last()
            .fill(text);
    }

    waitForText(text: string | RegExp): Promise<void> {
        return this.page.getByText(text).filter({ visible: true }).first().waitFor();
    }

    /** Waits for the sheet to come to rest; a click on a moving sheet would scroll the page. */
    async openSheet(name: string): Promise<void> {
        await this.press(name);
        await sleep(SHEET_ANIMATION_MS);
    }

    async pressInDevPanel(name: string): Promise<void> {
        await this.find('Open dev panel').dispatchEvent('click');
        await this.press(name);
        await this.page.getByText('Close dev panel').waitFor({ state: 'hidden' });
    }

    async toggleFault(name: string): Promise<void> {
        await this.find('Open dev panel').dispatchEvent('click');
        await this.press(name, 'switch');
        await this.press('Close dev panel');
    }

    async replayCsv(filePath: string): Promise<void> {
        await this.find('Open dev panel').dispatchEvent('click');
        const chooser = this.page.waitForEvent('filechooser');
        await this.press('Replay a CSV file');
        await (await chooser).setFiles(filePath);
        await this.waitForText(/CSV with \d+ samples/);
        await this.press('Close dev panel');
    }

    async addSubject(code: string): Promise<void> {
        await this.press('Add subject');
        await this.fill('Code', code);
        await this.press('Save');
        await this.waitForText('Overall fall risk');
    }

    /** Starts a test and stops the clock exactly `elapsedS` after the start tone. */
    async startTest(elapsedS: number, label = 'Start'): Promise<void> {
        const { clock } = this.page;
        await this.find(label).waitFor();
        await clock.pauseAt((await this.page.evaluate(() => Date.now())) + 1000);
        await this.find(label).dispatchEvent('click');
        await this.waitForText(/Get ready/);
        await clock.runFor(Math.round((3 + elapsedS) * 1000));
    }

    /** Presses a control at the paused time, then lets the clock run again. */
    async pressAndResume(name: string): Promise<void> {
        await this.find(name).dispatchEvent('click');
        await this.page.clock.resume();
    }

    async slideToStop(): Promise<void> {
        const track = await this.find('Stop').boundingBox();
        if (!track) {
            throw new Error('The Stop slider is not visible.');
        }
        const { mouse } = this.page;
        const y = track.y + track.height / 2;
        await mouse.move(track.x + track.height / 2, y);
        await mouse.down();
        await mouse.move(track.x + track.width, y, { steps: 20 });
        await mouse.up();
    }
}
