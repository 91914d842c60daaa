import { AppState } from 'react-native';

import type {
    Capture,
    EndReason,
    LiveMonitor,
    ModuleParams,
    RecordingProtocol,
} from '@/analysis/module';
import type { SampleRateHz } from '@/analysis/modules/params';
import { roundToDecimals } from '@/analysis/risk';
import type { SampleTable } from '@/analysis/samples';
import type { Services, Tone } from '@/services/types';

import { SampleCollector } from './sample-collector';

export type AbortReason = 'sensorStalled' | 'backgrounded';

export type RecorderEnding =
    | { type: 'captured'; startedAt: string; capture: Capture }
    | { type: 'aborted'; reason: AbortReason };

interface RecorderListener {
    onCountdown(remainingS: number): void;
    /** Called at the start and then on every tick. */
    onTick(elapsedS: number): void;
    /** Called five times a second, never per sample. */
    onSamples?(samples: SampleTable): void;
    onLiveValues?(values: unknown): void;
    onEnd(ending: RecorderEnding): void;
}

type RecorderServices = Pick<Services, 'sensorSource' | 'feedback' | 'displayLock'>;
export type RecorderParams = ModuleParams & { sampleRateHz: SampleRateHz };

interface RecorderOptions {
    protocol: RecordingProtocol<ModuleParams, unknown>;
    params: RecorderParams;
    isSoundEnabled: boolean;
}

export const COUNTDOWN_S = 3;
const TICK_INTERVAL_MS = 50;
const TICKS_PER_TRACE_UPDATE = 4;

/** 1 s, counted in ticks: a blocked JS thread delays ticks and samples alike, and is no stall. */
const STALL_TICK_COUNT = 1000 / TICK_INTERVAL_MS;

/** Runs one test: countdown, capture, live updates, and its end by time, detection, Stop or abort. */
export class Recorder {
    private readonly collector = new SampleCollector();
    private readonly liveMonitor?: LiveMonitor<unknown>;
    private readonly timeLimitS: number;
    private releaseCallbacks: (() => void)[] = [];
    private isRunning = false;
    private startedAt = '';
    private tickCount = 0;
    private lastProgress = { tickCount: 0, receivedCount: 0 };
    private nextLiveUpdateS = 0;
    private repetitionCount = 0;
    private isSuspended = false;
    private deferredEnding: RecorderEnding | null = null;

    constructor(
        private readonly services: RecorderServices,
        private readonly options: RecorderOptions,
        private readonly listener: RecorderListener,
    ) {
        const { protocol, params } = options;
        this.liveMonitor = protocol.createLiveMonitor?.(params);
        this.timeLimitS = protocol.getTimeLimitS(params);
    }

    /** The sensors start with the countdown, because their first events are unreliable. */
    start(): void {
        const { sensorSource, displayLock } = this.services;
        const appStateSubscription = AppState.addEventListener('change', (state) => {
            if (state === 'background') {
                this.abort('backgrounded');
            }
        });
        this.isRunning = true;
        this.releaseCallbacks.push(
            () => appStateSubscription.remove(),
            displayLock.acquire(),
            sensorSource.subscribe(this.options.params.sampleRateHz, (sample) =>
                this.collector.addSample(sample),
            ),
        );
        if (AppState.currentState === 'background') {
            this.abort('backgrounded');
        } else {
            this.countDown(COUNTDOWN_S);
        }
    }

    getElapsedS(monotonicTimeS?: number): number {
        return Math.min(this.collector.getElapsedS(monotonicTimeS), this.timeLimitS);
    }

    /** Ends the test by hand, at the moment when the operator touched the control. */
    stop(touchedAtS?: number): void {
        if (this.isRunning) {
            this.complete('operator', this.getElapsedS(touchedAtS));
        }
    }

    /** Keeps recording, but defers any ending while the operator answers a question. */
    suspend(): void {
        this.isSuspended = this.isRunning;
    }

    resume(): void {
        this.isSuspended = false;
        if (this.deferredEnding) {
            this.listener.onEnd(this.deferredEnding);
            this.deferredEnding = null;
        }
    }

    /** Ends a suspended test with the samples up to `endS`, whatever happened since. */
    endAsNotCompleted(endS: number): void {
        if (this.isSuspended) {
            this.cancel();
            this.listener.onEnd(this.buildEnding('notCompleted', endS));
        }
    }

    /** Releases the sensors, the timers and the display, and reports nothing. */
    cancel(): void {
        this.isRunning = false;
        this.releaseCallbacks.splice(0).forEach((release) => release());
    }

    private playTone(tone: Tone): void {
        if (this.options.isSoundEnabled) {
            this.services.feedback.playTone(tone);
        }
    }

    private countDown(remainingS: number): void {
        if (remainingS === 0) {
            this.beginCapture();
            return;
        }
        // The last vibration comes 1 s before the start, so it cannot reach the recording.
        this.playTone('countdown');
        this.services.feedback.vibrate('countdown');
        const timeout = setTimeout(() => this.countDown(remainingS - 1), 1000);
        this.releaseCallbacks.push(() => clearTimeout(timeout));
        this.listener.onCountdown(remainingS);
    }

    private beginCapture(): void {
        this.collector.start();
        this.playTone('start');
        this.startedAt = new Date().toISOString();
        this.lastProgress.receivedCount = this.collector.receivedCount;
        const interval = setInterval(() => this.tick(), TICK_INTERVAL_MS);
        this.releaseCallbacks.push(() => clearInterval(interval));
        this.listener.onTick(0);
    }

    private tick(): void {
        this.tickCount += 1;
        const elapsedS = this.getElapsedS();
        if (this.hasStalled()) {
            this.abort('sensorStalled');
        } else if (elapsedS >= this.timeLimitS) {
            this.complete('automatic', elapsedS);
        } else {
            this.listener.onTick(elapsedS);
            if (this.tickCount % TICKS_PER_TRACE_UPDATE === 0) {
                this.listener.onSamples?.(this.collector.getSamples());
            }
            this.updateLiveValues(elapsedS);
        }
    }

    private hasStalled(): boolean {
        const { receivedCount } = this.collector;
        if (receivedCount > this.lastProgress.receivedCount) {
            this.lastProgress = { tickCount: this.tickCount, receivedCount };
        }
        return this.tickCount - this.lastProgress.tickCount >= STALL_TICK_COUNT;
    }

    private updateLiveValues(elapsedS: number): void {
        if (!this.liveMonitor || elapsedS < this.nextLiveUpdateS) {
            return;
        }
        const intervalS = this.options.protocol.liveIntervalMs / 1000;
        this.nextLiveUpdateS = (Math.floor(elapsedS / intervalS) + 1) * intervalS;

        const samples = this.collector.getSamples(elapsedS);
        const { values, isComplete, repetitionCount = 0 } = this.liveMonitor(samples);
        this.listener.onLiveValues?.(values);
        if (isComplete) {
            this.complete('automatic', elapsedS);
        } else if (repetitionCount > this.repetitionCount) {
            this.repetitionCount = repetitionCount;
            this.playTone('repetition');
        }
    }

    private buildEnding(endReason: EndReason, elapsedS: number): RecorderEnding {
        const endS = roundToDecimals(elapsedS, 3);
        const samples = this.collector.getSamples(elapsedS);
        const capture = {
            params: this.options.params,
            samples,
            answers: [],
            startS: 0,
            endS,
            endReason,
        };
        return { type: 'captured', startedAt: this.startedAt, capture };
    }

    private complete(endReason: EndReason, elapsedS: number): void {
        this.finish('end', this.buildEnding(endReason, elapsedS));
        // The last live view then shows exactly the samples that are saved.
        const samples = this.collector.getSamples(elapsedS);
        this.listener.onSamples?.(samples);
        this.listener.onLiveValues?.(this.liveMonitor?.(samples).values ?? null);
    }

    private abort(reason: AbortReason): void {
        this.finish('abort', { type: 'aborted', reason });
    }

    private finish(cue: 'end' | 'abort', ending: RecorderEnding): void {
        this.cancel();
        this.playTone(cue);
        this.services.feedback.vibrate(cue);
        this.deferredEnding = ending;
        if (!this.isSuspended) {
            this.resume();
        }
    }
}
