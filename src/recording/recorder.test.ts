import { Recorder } from './recorder';
import { FakeDisplayLock } from '../../dev/fakes/display-lock';
import { FakeFeedback } from '../../dev/fakes/feedback';
import { FakeSensorSource } from '../../dev/fakes/sensor-source';
import { injectSensorFaults } from '../../dev/fault-injection';
import { createFaultStore } from '../../dev/faults';
import { emitAppState } from '../../test/support/app-state';

function advanceTime(durationS) {
    jest.advanceTimersByTime(durationS * 1000);
}

/** A recorder with a 10 s limit, at the moment of its start tone. */
function startRecorder({ monitor, countdownS = 3 } = {}) {
    const faults = createFaultStore();
    const services = {
        sensorSource: injectSensorFaults(new FakeSensorSource(faults), faults),
        feedback: new FakeFeedback(),
        displayLock: new FakeDisplayLock(),
    };
    const protocol = {
        getTimeLimitS: () => 10,
        liveIntervalMs: 500,
        createLiveMonitor: monitor && (() => monitor),
    };
    const listener = {
        onCountdown: jest.fn(),
        onTick: jest.fn(),
        onSamples: jest.fn(),
        onLiveValues: jest.fn(),
        onEnd: jest.fn(),
    };
    const options = { protocol, params: { sampleRateHz: 100 }, isSoundEnabled: true };
    const recorder = new Recorder(services, options, listener);
    recorder.start();
    advanceTime(countdownS);
    const listEndings = () => listener.onEnd.mock.calls.map(([ending]) => ending);
    return { ...services, faults, listener, recorder, listEndings };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('counts down from 3', () => {
    const { listener } = startRecorder();

    expect(listener.onCountdown.mock.calls).toEqual([[3], [2], [1]]);
});

test('ends at the time limit with the samples from the start tone on', () => {
    const { listEndings } = startRecorder();

    advanceTime(20);

    expect(listEndings()).toMatchObject([{ capture: { endS: 10, endReason: 'automatic' } }]);
    const { t } = listEndings()[0].capture.samples;
    expect(t[0]).toBeLessThanOrEqual(0.011);
    expect(t.at(-1)).toBeCloseTo(10, 1);
});

test('leaves out the samples after the touch of Stop', () => {
    const { recorder, listEndings } = startRecorder();
    advanceTime(2.3);

    recorder.stop(3 + 2);

    const { endS, samples } = listEndings()[0].capture;
    expect(endS).toBe(2);
    expect(samples.t.at(-1)).toBeCloseTo(2, 3);
});

test('reports nothing for a second Stop', () => {
    const { recorder, listener } = startRecorder();
    advanceTime(2.3);
    recorder.stop(3 + 2);
    Object.values(listener).forEach((callback) => callback.mockClear());

    recorder.stop();

    Object.values(listener).forEach((callback) => expect(callback).not.toHaveBeenCalled());
});

test('reports samples five times and live values twice a second', () => {
    const { listener } = startRecorder({ monitor: () => ({ values: 1 }) });
    advanceTime(1);
    listener.onSamples.mockClear();
    listener.onLiveValues.mockClear();

    advanceTime(4);

    expect(listener.onSamples).toHaveBeenCalledTimes(20);
    expect(listener.onLiveValues).toHaveBeenCalledTimes(8);
});

test('ends when the live monitor completes, with the last live values from the saved samples', () => {
    const monitor = ({ t }) => ({ values: t.length, isComplete: t.length > 180 });
    const { listener, listEndings } = startRecorder({ monitor });

    advanceTime(5);

    const [{ capture }] = listEndings();
    expect(capture).toMatchObject({ endS: 2, endReason: 'automatic' });
    expect(listener.onLiveValues).toHaveBeenLastCalledWith(capture.samples.t.length);
});

test('plays one tone per repetition', () => {
    const monitor = ({ t }) => ({ values: null, repetitionCount: Math.floor(t.length / 190) });
    const { feedback } = startRecorder({ monitor });

    advanceTime(5);

    expect(feedback.tones.slice(4)).toEqual(['repetition', 'repetition']);
});

test.each([
    [0.9, []],
    [1, [{ type: 'aborted', reason: 'sensorStalled' }]],
])('treats a silence of %s s as a stall only from 1 s on', (silenceS, endings) => {
    const { faults, listEndings } = startRecorder();
    advanceTime(1);

    faults.setState({ isSensorStalled: true });
    advanceTime(silenceS + 0.005);
    faults.setState({ isSensorStalled: false });
    advanceTime(1);

    expect(listEndings().map(({ type, reason }) => ({ type, reason }))).toEqual(endings);
});

test('does not mistake a blocked JS thread for a stall', () => {
    const { faults, listEndings } = startRecorder();
    const getTimeMs = performance.now.bind(performance);
    faults.setState({ isSensorStalled: true });

    jest.spyOn(performance, 'now').mockImplementation(() => getTimeMs() + 3000);
    advanceTime(0.05);

    expect(listEndings()).toEqual([]);
});

test('aborts when the app goes to the background during the countdown', () => {
    const { feedback, listEndings } = startRecorder({ countdownS: 1 });

    emitAppState('background');
    advanceTime(5);

    expect(listEndings()).toEqual([{ type: 'aborted', reason: 'backgrounded' }]);
    expect(feedback.tones).not.toContain('start');
});

test('aborts when the app went to the background just before the start', () => {
    emitAppState('background');

    const { displayLock, listEndings } = startRecorder();

    expect(listEndings()).toEqual([{ type: 'aborted', reason: 'backgrounded' }]);
    expect(displayLock.isHeld).toBe(false);
});

test('defers its ending while it is suspended', () => {
    const { recorder, listEndings } = startRecorder();
    recorder.suspend();

    advanceTime(11);
    expect(listEndings()).toEqual([]);
    recorder.resume();

    expect(listEndings()).toMatchObject([{ capture: { endS: 10 } }]);
});

test('keeps the time held when an abort follows the question about ending early', () => {
    const { recorder, listEndings } = startRecorder();
    advanceTime(2);
    recorder.suspend();
    advanceTime(1);
    emitAppState('background');

    recorder.endAsNotCompleted(2);

    expect(listEndings()).toMatchObject([{ capture: { endS: 2, endReason: 'notCompleted' } }]);
});

test('reports one ending when the question about ending early opens just after the end', () => {
    const { recorder, listEndings } = startRecorder();
    advanceTime(10);

    recorder.suspend();
    recorder.endAsNotCompleted(10);

    expect(listEndings()).toMatchObject([{ capture: { endReason: 'automatic' } }]);
});

test('releases everything on cancel, and reports no ending', () => {
    const { recorder, displayLock, listEndings } = startRecorder();

    recorder.cancel();
    emitAppState('background');

    expect(listEndings()).toEqual([]);
    expect(displayLock.isHeld).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
});
