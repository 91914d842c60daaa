import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import { createFeedback } from './feedback';

/** Like a native player, it stays at the end of its file until it is rewound. */
class FakePlayer {
    audiblePlayCount = 0;
    private isAtEnd = false;

    async seekTo(): Promise<void> {
        await Promise.resolve();
        this.isAtEnd = false;
    }

    play(): void {
        this.audiblePlayCount += this.isAtEnd ? 0 : 1;
        this.isAtEnd = true;
    }
}

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    notificationAsync: jest.fn(),
}));

let players: FakePlayer[];

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => {
    jest.restoreAllMocks();
    players = [];
    jest.mocked(Haptics.notificationAsync).mockResolvedValue();
    jest.mocked(setAudioModeAsync).mockResolvedValue();
    jest.mocked(createAudioPlayer).mockImplementation(() => {
        players.push(new FakePlayer());
        return players.at(-1) as never;
    });
});

test('plays in silent mode', () => {
    createFeedback();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
        expect.objectContaining({ playsInSilentMode: true }),
    );
});

test('repeats a tone from its preloaded player', async () => {
    const feedback = createFeedback();

    feedback.playTone('countdown');
    await flushPromises();
    feedback.playTone('countdown');
    await flushPromises();

    expect(players.map((player) => player.audiblePlayCount)).toEqual([2, 0, 0, 0, 0]);
});

test('logs a tone that fails instead of throwing', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(FakePlayer.prototype, 'play').mockImplementation(() => {
        throw new Error('Session activation failed');
    });

    createFeedback().playTone('end');
    await flushPromises();

    expect(warn).toHaveBeenCalledTimes(1);
});

test('marks an abort with the error vibration', () => {
    createFeedback().vibrate('abort');

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
});
