import {
    CancelledError,
    runInSlices,
    runSlice,
    runToCompletion,
    scaleProgress,
    SLICE_BUDGET_MS,
} from './computation';
import type { Computation } from './computation';

let nowMs = 0;

function* countQuarters(stepDurationMs = 0): Computation<string> {
    for (const progress of [0.25, 0.5, 0.75]) {
        nowMs += stepDurationMs;
        yield progress;
    }
    return 'result';
}

beforeEach(() => {
    jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

afterEach(() => jest.restoreAllMocks());

test('runToCompletion returns the result', () => {
    expect(runToCompletion(countQuarters())).toBe('result');
});

test('a slice ends at the first step boundary after its budget', () => {
    expect(runSlice(countQuarters(0.6 * SLICE_BUDGET_MS))).toEqual({ done: false, value: 0.5 });
});

test('runInSlices reports the progress after each slice', async () => {
    const onProgress = jest.fn();

    const result = await runInSlices(countQuarters(SLICE_BUDGET_MS), { onProgress });

    expect(result).toBe('result');
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75]);
});

test('runInSlices runs no step after it is cancelled', async () => {
    const controller = new AbortController();
    const computation = countQuarters(SLICE_BUDGET_MS);

    const result = runInSlices(computation, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toBeInstanceOf(CancelledError);
    expect(computation.next().value).toBe(0.5);
});

test('scaleProgress maps the progress onto its range', () => {
    expect([...scaleProgress(countQuarters(), 0.5, 1)]).toEqual([0.625, 0.75, 0.875]);
});

test('scaleProgress passes the result on', () => {
    expect(runToCompletion(scaleProgress(countQuarters(), 0.5, 1))).toBe('result');
});
