import { SLICE_BUDGET_MS } from '@/analysis/computation';

import { services } from './app';

/** From the write of the draft until the returned function is called, each step takes 10 ms. */
export function slowDownComputation(): () => void {
    const schedule = setTimeout;
    const spies: jest.SpyInstance[] = [];
    let timeMs = 0;
    services.documents.onChange = () => {
        services.documents.onChange = undefined;
        spies.push(
            jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += SLICE_BUDGET_MS)),
            jest
                .spyOn(globalThis, 'setTimeout')
                .mockImplementation((callback, delayMs) => schedule(callback, delayMs || 10)),
        );
    };
    return () => spies.forEach((spy) => spy.mockRestore());
}
