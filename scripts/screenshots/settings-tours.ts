import type { Tour } from './camera';

const settings: Tour = async (app, camera) => {
    await app.press('Settings', 'tab');
    await camera.capture('list');
    for (const title of ['Sampling rate', 'Theme', 'Sound', 'About']) {
        await app.press(new RegExp(`^${title}`));
        await camera.capture(title.toLowerCase().replace(' ', '-'));
        await app.press('Back');
    }
    await app.press('Risk thresholds');
    await camera.captureWhole('thresholds');
    await app.press(/^Gait velocity/);
    await app.fill('Low-risk limit', '0,5');
    await app.press('Save');
    await camera.capture('threshold-error');
    await app.fill('Low-risk limit', '0,8');
    await app.press('Save');
    await app.press('Back');
    await app.press('Sensor check');
    await camera.capture('sensor-check');
    await app.press('Start check');
    await camera.capture('sensor-check-running');
    await app.waitForText(/^Fit for testing/);
    await camera.capture('sensor-check-result');
    await app.press('Back');
    await app.press(/^Cloud upload/);
    await camera.capture('cloud');
    await app.fill('Server address', 'not an address');
    await app.press('Save');
    await camera.capture('cloud-error');
};

const errors: Tour = async (app, camera) => {
    await app.pressInDevPanel('Restart with a start-up failure');
    await camera.capture('startup');
    await app.pressInDevPanel('Restart with a render error');
    // The development build covers the error screen with its own error overlay.
    await app.page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
    await camera.capture('render');
    await app.page.goto('/results/deleted');
    await app.waitForText('Nothing here');
    await camera.capture('not-found');
};

export const SETTINGS_TOURS = { settings, errors };
