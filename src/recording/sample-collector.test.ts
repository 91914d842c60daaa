import { mapColumns } from '@/analysis/samples';

import { SampleCollector } from './sample-collector';

const SENSOR_ORIGIN_S = 9000;
let collector;

/** Delivers, at `arrivalS` on the monotonic clock, a sample that was measured at `measuredS`. */
function deliver(measuredS, arrivalS = measuredS) {
    jest.advanceTimersByTime(Math.round(arrivalS * 1000 - performance.now()));
    collector.addSample({ ...mapColumns(() => 0), t: SENSOR_ORIGIN_S + measuredS });
}

function startAt(timeS) {
    jest.advanceTimersByTime(timeS * 1000 - performance.now());
    collector.start();
}

function listTimesMs(endS?) {
    return Array.from(collector.getSamples(endS).t, (timeS) => Math.round(timeS * 1000));
}

beforeEach(() => {
    jest.useFakeTimers();
    collector = new SampleCollector();
});

afterEach(() => jest.useRealTimers());

test('counts the samples of the countdown but does not keep them', () => {
    deliver(1);
    startAt(3);
    deliver(3.01);

    expect(collector.receivedCount).toBe(2);
    expect(listTimesMs()).toEqual([10]);
});

test('keeps the intervals of the sensor when samples arrive in a late batch', () => {
    deliver(2);
    startAt(3);

    [3.01, 3.02, 3.03].forEach((measuredS) => deliver(measuredS, 3.5));

    expect(listTimesMs()).toEqual([10, 20, 30]);
});

test('aligns the clocks on the least delayed sample of the countdown', () => {
    deliver(-500, 0.1);
    deliver(1, 1);
    deliver(2, 2.4);
    startAt(3);

    deliver(3.1, 3.3);

    expect(listTimesMs()).toEqual([100]);
});

test('drops a sample that was measured before the start and delivered after it', () => {
    deliver(2);
    startAt(3);

    deliver(2.99, 3.02);

    expect(listTimesMs()).toEqual([]);
});

test('starts at the first sample when the sensor was silent during the countdown', () => {
    startAt(3);

    deliver(3.2);
    deliver(3.21, 3.3);

    expect(listTimesMs()).toEqual([200, 210]);
});

test('does not count a sample without a finite timestamp as progress', () => {
    startAt(3);

    deliver(NaN, 3.1);
    deliver(3.2);

    expect(collector.receivedCount).toBe(1);
    expect(listTimesMs()).toEqual([200]);
});

test('includes the sample at endS and none after it', () => {
    deliver(2);
    startAt(3);

    [3.1, 3.2, 3.3].forEach((measuredS) => deliver(measuredS));

    expect(listTimesMs(0.2)).toEqual([100, 200]);
});

test('gives no elapsed time before the start', () => {
    expect(collector.getElapsedS(2)).toBe(0);

    startAt(3);

    expect([2, 4.5].map((atS) => collector.getElapsedS(atS))).toEqual([0, 1.5]);
});
