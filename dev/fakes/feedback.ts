import type { Feedback, Tone, Vibration } from '@/services/types';

export class FakeFeedback implements Feedback {
    readonly tones: Tone[] = [];
    readonly vibrations: Vibration[] = [];

    playTone(tone: Tone): void {
        this.tones.push(tone);
    }

    vibrate(vibration: Vibration): void {
        this.vibrations.push(vibration);
    }
}
