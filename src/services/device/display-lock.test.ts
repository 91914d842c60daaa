import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { createDisplayLock } from './display-lock';

const mockAwakeTags = new Set<string>();

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: async (tag: string) => mockAwakeTags.add(tag),
    deactivateKeepAwake: async (tag: string) => mockAwakeTags.delete(tag),
}));
jest.mock('expo-screen-orientation', () => ({
    ...jest.requireActual('expo-screen-orientation'),
    lockAsync: jest.fn(async () => {}),
}));

beforeEach(() => mockAwakeTags.clear());

test('locks the screen upright', () => {
    createDisplayLock().acquire();

    expect(lockAsync).toHaveBeenCalledWith(OrientationLock.PORTRAIT_UP);
});

test('lets the screen sleep after the release', () => {
    createDisplayLock().acquire()();

    expect(mockAwakeTags.size).toBe(0);
});

test('keeps the screen awake when an earlier holder releases late', () => {
    const displayLock = createDisplayLock();
    const releaseEarlierLock = displayLock.acquire();
    displayLock.acquire();

    releaseEarlierLock();

    expect(mockAwakeTags.size).toBe(1);
});
