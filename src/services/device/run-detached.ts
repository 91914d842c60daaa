/** Starts a native call whose failure must not reach a running test, and logs that failure. */
export function runDetached(task: () => Promise<unknown>): void {
    task().catch((error: unknown) => console.warn(error));
}
