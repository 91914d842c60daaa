import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import type { Feedback, Tone, Vibration } from '../types';
import { runDetached } from './run-detached';

const VIBRATIONS: Record<Vibration, () => Promise<void>> = {
    selection: () => Haptics.selectionAsync(),
    countdown: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    end: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    abort: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** By default iOS deactivates the audio session after each tone, which delays the next one. */
function loadTone(assetId: number): AudioPlayer {
    return createAudioPlayer(assetId, { keepAudioSessionActive: true });
}

export function createFeedback(): Feedback {
    runDetached(() =>
        setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
    );
    const players: Record<Tone, AudioPlayer> = {
        countdown: loadTone(require('../../../assets/tones/countdown.wav')),
        start: loadTone(require('../../../assets/tones/start.wav')),
        repetition: loadTone(require('../../../assets/tones/repetition.wav')),
        end: loadTone(require('../../../assets/tones/end.wav')),
        abort: loadTone(require('../../../assets/tones/abort.wav')),
    };

    return {
        playTone: (tone) =>
            runDetached(async () => {
                // A player stays at the end of its file, where `play` is silent.
                await players[tone].seekTo(0);
                players[tone].play();
            }),
        vibrate: (vibration) => runDetached(VIBRATIONS[vibration]),
    };
}
