import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { AppStateStatus } from 'react-native';

import { advanceTime, runAction, services } from './app';
import { emitAppState } from './app-state';
import type { Faults } from '../../dev/faults';

type Name = string | RegExp;
type Role = 'button' | 'radio' | 'checkbox' | 'tab';

export function getControl(name: Name, role: Role = 'button') {
    return screen.getByRole(role, { name });
}

export function press(name: Name, role?: Role): Promise<void> {
    const control = getControl(name, role);
    return runAction(() => fireEvent.press(control));
}

/** Both taps land before the app has rendered its response to the first. */
export function pressTwice(name: Name): Promise<void> {
    const control = getControl(name);
    return runAction(() => {
        fireEvent.press(control);
        fireEvent.press(control);
    });
}

export function choose(name: Name): Promise<void> {
    return press(name, 'radio');
}

export function fillField(label: Name, text: string): Promise<void> {
    const input = screen.getByLabelText(label);
    return runAction(() => fireEvent.changeText(input, text));
}

export function swipeSheetAway(): Promise<void> {
    const sheet = screen.getByTestId('sheet');
    return runAction(() => fireEvent(sheet, 'touchMove'));
}

/** Android's back button. On iOS, the action that the edge swipe dispatches. */
export function pressSystemBack(): Promise<void> {
    return runAction(() =>
        Platform.OS === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : router.back(),
    );
}

export function getDialog() {
    return services.dialogs.getPendingRequest();
}

export function answerDialog(label: string): Promise<void> {
    const action = getDialog()?.actions.find((candidate) => candidate.label === label);
    if (!action) {
        throw new Error(`No dialog action has label "${label}": ${JSON.stringify(getDialog())}`);
    }
    return runAction(() => services.dialogs.choose(action.id));
}

export function setAppState(state: AppStateStatus): Promise<void> {
    return runAction(() => emitAppState(state));
}

export async function leaveAppAndReturn(): Promise<void> {
    await setAppState('background');
    await setAppState('active');
}

export function setFaults(faults: Partial<Faults>): Promise<void> {
    return runAction(() => services.faults.setState(faults));
}

/** From a setup screen, through the countdown, to the start tone. */
export async function startTest(): Promise<void> {
    await press('Start');
    await advanceTime(3);
}

/** From a setup screen to the press of Stop. */
export async function recordFor(durationS: number): Promise<void> {
    await startTest();
    await advanceTime(durationS);
    await press('Stop');
}

/** One value per page of the questionnaire, from the current page on; null skips the page. */
export async function answerQuestions(values: (number | null)[]): Promise<void> {
    for (const value of values) {
        if (value === null) {
            await press('Skip');
        } else {
            const slider = screen.getByLabelText('Confidence');
            await runAction(() => fireEvent(slider, 'slidingComplete', value));
            await press(/^(Next|Finish)$/);
        }
    }
}
