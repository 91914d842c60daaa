import { act, cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import type { ReactNode } from 'react';

import type { AppServices } from '@/db/database';
import { openStorage } from '@/recording/open-storage';
import { AppProvider } from '@/screens/startup';
import type { Services } from '@/services/types';

import { createFakeServices } from '../../dev/fakes/services';
import type { FakeServices } from '../../dev/fakes/services';

/** Enough rounds for the longest chain of query, render and effect that one action starts. */
const FLUSH_ROUND_COUNT = 20;

/** React's development build captures a stack per element, which is slow at jest's limit of 100. */
const RENDER_STACK_TRACE_LIMIT = 2;

/** The fakes of the running test, with their migrated database. Each test starts with new ones. */
export let services: FakeServices & AppServices;

let commitCount = 0;

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 5, 15, 14, 30) });
    services = await openStorage(await createFakeServices());
});

afterEach(async () => {
    await cleanupAsync();
    services.sqlite.close();
    jest.useRealTimers();
});

/** How often React has committed a render. */
export function getCommitCount(): number {
    return commitCount;
}

/** Runs `action` and all the work that follows from it at once. No simulated time passes. */
export async function runAction(action: () => unknown): Promise<void> {
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = RENDER_STACK_TRACE_LIMIT;
    try {
        await act(async () => void action());
        for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
            await act(async () => jest.advanceTimersByTime(0));
        }
    } finally {
        Error.stackTraceLimit = stackTraceLimit;
    }
}

/** React renders only at the end of the interval, which keeps long recordings cheap. */
export function advanceTime(durationS: number): Promise<void> {
    return runAction(() => jest.advanceTimersByTime(Math.round(durationS * 1000)));
}

export async function launchApp(
    initialUrl = '/',
    createServices = async (): Promise<Services> => services,
): Promise<void> {
    function Wrapper({ children }: { children: ReactNode }) {
        return (
            <Profiler id="app" onRender={() => (commitCount += 1)}>
                <AppProvider createServices={createServices}>{children}</AppProvider>
            </Profiler>
        );
    }
    renderRouter('./src/routes', { initialUrl, wrapper: Wrapper });
    await advanceTime(0);
}

/** Kills the app and launches it again on the same storage. */
export async function restartApp(): Promise<void> {
    await cleanupAsync();
    const { faults, sqlite, keyValueStore, secretStore, documents } = services;
    const storage = { faults, sqlite, keyValueStore, secretStore, documents };
    services = { ...(await createFakeServices(storage)), database: services.database };
    await launchApp();
}
