import { findLowerBound, SampleBuffer, sliceSamples } from '@/analysis/samples';
import type { SampleTable, SensorSample } from '@/analysis/samples';

export function getMonotonicTimeS(): number {
    return performance.now() / 1000;
}

/** Collects sensor samples on a time axis whose zero is the call of `start`. */
export class SampleCollector {
    /** Samples received so far, including those before the start. */
    receivedCount = 0;
    private readonly buffer = new SampleBuffer();
    private startS: number | null = null;
    private clockOffsetS = Infinity;
    private isOffsetFixed = false;

    start(): void {
        this.startS = getMonotonicTimeS();
    }

    getElapsedS(atS = getMonotonicTimeS()): number {
        return this.startS === null ? 0 : Math.max(atS - this.startS, 0);
    }

    /**
     * The sensor clock has an arbitrary origin. The least delayed sample before the start gives its
     * offset from the monotonic clock; fixing the offset then preserves the sensor's own intervals.
     */
    addSample(sample: SensorSample): void {
        if (!Number.isFinite(sample.t)) {
            return;
        }
        this.receivedCount += 1;
        if (!this.isOffsetFixed) {
            this.clockOffsetS = Math.min(this.clockOffsetS, getMonotonicTimeS() - sample.t);
        }
        const t = sample.t + this.clockOffsetS - (this.startS ?? Infinity);
        if (t >= 0) {
            this.isOffsetFixed = true;
            this.buffer.append({ ...sample, t });
        }
    }

    getSamples(endS = Infinity): SampleTable {
        const samples = this.buffer.getSamples();
        return sliceSamples(samples, 0, findLowerBound(samples.t, endS + 1e-6));
    }
}
