import type { Tour } from './camera';
import type { AppPage } from '../../test/e2e/app-page';

async function openSetup(app: AppPage, moduleName: string): Promise<void> {
    await app.press(new RegExp(`^${moduleName} test`));
    await app.waitForText('How to run it');
}

async function saveResult(app: AppPage): Promise<void> {
    await app.press('Save');
    await app.find('Delete result').waitFor();
}

const walking: Tour = async (app, camera) => {
    await app.addSubject('S-001');
    await app.toggleFault('Deny motion permission');
    await app.press(/^Walking test/);
    await camera.capture('permission');
    await app.press('Back');
    await app.toggleFault('Deny motion permission');
    await openSetup(app, 'Walking');
    await camera.captureWhole('setup');
    await app.press('Operator', 'radio');
    await app.fill('Distance (m)', '80');
    await app.press('Start');
    await camera.capture('setup-error');
    await app.fill('Distance (m)', '5');
    await app.press('Waist', 'radio');
    await app.startTest(-1.5);
    await camera.capture('countdown');
    await app.page.clock.runFor(2000);
    await app.pressAndResume('Stop');
    await camera.capture('invalid');
    await app.startTest(5.85, 'Try again');
    await camera.capture('live');
    await app.pressAndResume('Stop');
    await camera.capture('save');
    await app.fill('File name', 'baseline visit');
    await app.press('Save');
    await camera.capture('save-error');
    await camera.captureAboveKeyboard('save');
    await app.fill('File name', 'baseline-visit');
    await app.toggleFault('Fill the disk');
    await app.press('Save');
    await camera.capture('save-disk-full');
    await app.pressInDevPanel('Restart');
    await app.toggleFault('Fill the disk');
    await camera.capture('draft-offer');
    await app.press(/^Unsaved recording/);
    await camera.capture('draft');
    await saveResult(app);
    await camera.captureWhole('result');
    await app.press('Add a note');
    await camera.capture('note');
};

const postural: Tour = async (app, camera) => {
    await app.addSubject('S-001');
    await openSetup(app, 'Postural');
    await camera.captureWhole('setup');
    await app.startTest(18);
    await camera.capture('live');
    await app.pressAndResume('End test early');
    await camera.capture('end-early');
    await app.press('Subject could not complete');
    await saveResult(app);
    await camera.capture('not-completed');
    await app.press('Back');
    await openSetup(app, 'Postural');
    await app.toggleFault('Stall the sensor');
    await app.press('Start');
    await app.waitForText('The sensor stopped');
    await camera.capture('stalled');
    await app.toggleFault('Stall the sensor');
    await app.startTest(30.1, 'Try again');
    await app.page.clock.resume();
    await saveResult(app);
    await camera.captureWhole('result');
};

const dynamic: Tour = async (app, camera) => {
    await app.addSubject('S-001');
    await openSetup(app, 'Dynamic');
    await camera.captureWhole('setup');
    await app.startTest(20);
    await camera.capture('live');
    await app.pressAndResume('Stop');
    await camera.capture('save-too-short');
    await saveResult(app);
    await camera.capture('too-short');
    await app.press('Back');
    await openSetup(app, 'Dynamic');
    await app.startTest(40);
    await app.pressAndResume('Stop');
    await saveResult(app);
    await camera.captureWhole('result');
};

const transfers: Tour = async (app, camera) => {
    await app.addSubject('S-001');
    for (const [moduleName, name] of [
        ['TUG', 'tug'],
        ['Chair stand', 'chair-stand'],
    ]) {
        await openSetup(app, moduleName);
        await camera.captureWhole(`${name}-setup`);
        await app.startTest(6);
        await camera.capture(`${name}-live`);
        await app.page.clock.resume();
        await saveResult(app);
        await camera.captureWhole(`${name}-result`);
        await app.press('Back');
    }
    await openSetup(app, 'TUG');
    await app.startTest(2.5);
    await app.page.clock.resume();
    await app.slideToStop();
    await camera.capture('hand-stop');
};

const sequence: Tour = async (app, camera) => {
    await app.addSubject('S-001');
    await app.press(/^Balance sequence/);
    await camera.captureWhole('first-trial');
    await app.startTest(30.1, 'Start trial');
    await app.page.clock.resume();
    await app.waitForText('Trial 2 of 4');
    await camera.captureWhole('rest');
    await app.press('Skip');
    await app.startTest(4, 'Start trial');
    await app.pressAndResume('End test early');
    await app.press('Lost balance');
    await app.waitForText('Trial 4 of 4');
    await app.press('Skip');
    await camera.capture('finished');
    await app.press('Show summary');
    await camera.captureWhole('partial-summary');
};

const abc: Tour = async (app, camera) => {
    await app.addSubject('S-001');
    await openSetup(app, 'ABC');
    await camera.capture('setup');
    await app.press('Start');
    await camera.capture('unanswered');
    for (let itemNumber = 1; itemNumber <= 16; itemNumber++) {
        await app.waitForText(`Question ${itemNumber} of 16`);
        for (let pressCount = 0; pressCount < (itemNumber % 3) * 3; pressCount++) {
            await app.press('Increase');
        }
        if (itemNumber === 5) {
            await camera.capture('answered');
        }
        await app.press(itemNumber % 3 === 0 ? 'Skip' : /^(Next|Finish)$/);
    }
    await camera.capture('too-few-answers');
    await app.press('Finish without a score');
    await camera.captureWhole('incomplete');
};

export const TEST_TOURS = { walking, postural, dynamic, transfers, sequence, abc };
