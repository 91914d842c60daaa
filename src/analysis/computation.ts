/**
 * Work that can be interrupted. It yields its progress, from 0 to 1, between steps; a step must
 * take well under 50 ms on Hermes. Keep numeric loops in plain functions: Hermes runs the body of
 * a generator more slowly.
 */
export type Computation<Result> = Generator<number, Result, void>;

export interface SliceOptions {
    onProgress?: (progress: number) => void;
    signal?: AbortSignal;
}

/** A slice ends at the first step boundary after this time. */
export const SLICE_BUDGET_MS = 16;

export class CancelledError extends Error {
    constructor() {
        super('The operation was cancelled through its AbortSignal.');
        this.name = 'CancelledError';
    }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
    if (signal?.aborted) {
        throw new CancelledError();
    }
}

export function yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs every step without yielding to the event loop. */
export function runToCompletion<Result>(computation: Computation<Result>): Result {
    let step = computation.next();
    while (!step.done) {
        step = computation.next();
    }
    return step.value;
}

/** Runs the steps that fit in one time budget and returns the last one. */
export function runSlice<Result>(computation: Computation<Result>): IteratorResult<number, Result> {
    const deadlineMs = performance.now() + SLICE_BUDGET_MS;
    let step = computation.next();
    while (!step.done && performance.now() < deadlineMs) {
        step = computation.next();
    }
    return step;
}

/** Runs a computation in slices, yielding to the event loop between them. */
export async function runInSlices<Result>(
    computation: Computation<Result>,
    { onProgress, signal }: SliceOptions = {},
): Promise<Result> {
    for (;;) {
        throwIfCancelled(signal);
        const step = runSlice(computation);
        if (step.done) {
            return step.value;
        }
        onProgress?.(step.value);
        await yieldToEventLoop();
    }
}

/** Maps the progress of a nested computation onto [start, end]. Call it with `yield*`. */
export function* scaleProgress<Result>(
    computation: Computation<Result>,
    start: number,
    end: number,
): Computation<Result> {
    let step = computation.next();
    while (!step.done) {
        yield start + (end - start) * step.value;
        step = computation.next();
    }
    return step.value;
}
