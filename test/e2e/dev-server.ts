import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

async function findFreePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

async function waitUntilServing(url: string): Promise<void> {
    for (let waitedMs = 0; waitedMs < STARTUP_TIMEOUT_MS; waitedMs += POLL_INTERVAL_MS) {
        const response = await fetch(url).catch(() => null);
        if (response?.ok) {
            return;
        }
        await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`The dev server at ${url} did not answer within ${STARTUP_TIMEOUT_MS} ms.`);
}

/** Runs `npm run dev` on a free port, unless `APP_URL` names a dev server that is already running. */
export async function startDevServer(): Promise<{ url: string; stop(): void }> {
    if (process.env.APP_URL) {
        return { url: process.env.APP_URL, stop: () => {} };
    }
    const port = await findFreePort();
    const { pid } = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
        detached: true,
        stdio: ['ignore', 'ignore', 'inherit'],
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    // The negative id addresses the process group, which includes Metro's workers.
    const stop = () => void (pid && process.kill(-pid));
    const url = `http://localhost:${port}`;
    await waitUntilServing(url).catch((error: unknown) => {
        stop();
        throw error;
    });
    return { url, stop };
}
