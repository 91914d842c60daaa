import { Alert } from 'react-native';

import type { DialogRequest, Dialogs } from '../types';

/** Shows one alert at a time, because on Android a new alert replaces the open one unanswered. */
export function createDialogs(): Dialogs {
    const queue: (() => void)[] = [];

    function showNextAlert(): void {
        queue.shift();
        queue[0]?.();
    }

    return {
        showDialog: <Id extends string>({ title, message, actions }: DialogRequest<Id>) =>
            new Promise<Id>((resolve) => {
                const buttons = actions.map(({ id, label, style }) => ({
                    text: label,
                    style,
                    onPress() {
                        resolve(id);
                        showNextAlert();
                    },
                }));
                // `onDismiss` fires only when Android destroys the activity, and the caller with it.
                const options = { cancelable: false, onDismiss: showNextAlert };
                queue.push(() => Alert.alert(title, message, buttons, options));
                if (queue.length === 1) {
                    queue[0]();
                }
            }),
    };
}
