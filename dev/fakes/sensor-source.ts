import type { SampleRateHz } from '@/analysis/modules/params';
import { mapColumns, STANDARD_GRAVITY_MPS2 } from '@/analysis/samples';
import type { SampleTable, SensorSample } from '@/analysis/samples';
import type { MotionAccess, SensorSource, Unsubscribe } from '@/services/types';

import type { FaultStore } from '../faults';

/** The app subscribes when its countdown starts, and the replay starts when the countdown ends. */
const COUNTDOWN_S = 3;

/** A phone counts from boot. An origin far from 0 exposes code that assumes otherwise. */
const SENSOR_CLOCK_OFFSET_S = 51_234.5;

/** A table up to this factor faster than the requested rate is replayed in full. */
const RATE_TOLERANCE = 1.05;

/** Absorbs rounding, so that a sample due exactly at a timer tick is emitted by that tick. */
const TIME_TOLERANCE_S = 1e-6;

const MOTIONLESS_SAMPLE: SensorSample = {
    ...mapColumns(() => 0),
    accY: STANDARD_GRAVITY_MPS2,
    gravY: STANDARD_GRAVITY_MPS2,
    pitch: Math.PI / 2,
};

const MOTIONLESS_TABLE = mapColumns((column) => Float64Array.of(MOTIONLESS_SAMPLE[column]));

/** Yields the first row until `COUNTDOWN_S`, then the table, then its last row without end. */
function* generateReplay(table: SampleTable, sampleRateHz: number): Generator<SensorSample, never> {
    const getRow = (index: number, t: number) => ({ ...mapColumns((key) => table[key][index]), t });
    const lastIndex = table.t.length - 1;

    for (let index = 1; index < COUNTDOWN_S * sampleRateHz; index++) {
        yield getRow(0, index / sampleRateHz);
    }

    const rateRatio = lastIndex / (table.t[lastIndex] - table.t[0]) / sampleRateHz;
    const rowStep = rateRatio > RATE_TOLERANCE ? rateRatio : 1;
    let lastTimeS = COUNTDOWN_S - 1 / sampleRateHz;
    for (let position = 0; Math.round(position) <= lastIndex; position += rowStep) {
        const index = Math.round(position);
        const timeS = COUNTDOWN_S + (table.t[index] - table.t[0]);
        // `SensorSource` promises strictly increasing timestamps, which a CSV does not.
        if (timeS > lastTimeS) {
            lastTimeS = timeS;
            yield getRow(index, timeS);
        }
    }

    for (let index = 1; ; index++) {
        yield getRow(lastIndex, lastTimeS + index / sampleRateHz);
    }
}

/** Replays `replaySamples` in real time. The table is read once, on subscription. */
export class FakeSensorSource implements SensorSource {
    /** Requested rate of each subscription that is still open. */
    readonly subscriptions = new Set<{ sampleRateHz: SampleRateHz }>();

    constructor(private readonly faults: FaultStore) {}

    async requestAccess(): Promise<MotionAccess> {
        return 'granted';
    }

    subscribe(sampleRateHz: SampleRateHz, onSample: (sample: SensorSample) => void): Unsubscribe {
        const { replaySamples } = this.faults.getState();
        const table = replaySamples?.t.length ? replaySamples : MOTIONLESS_TABLE;
        const replay = generateReplay(table, sampleRateHz);
        const startMs = performance.now();
        const subscription = { sampleRateHz };
        let sample = replay.next().value;

        this.subscriptions.add(subscription);
        const timer = setInterval(() => {
            const dueTimeS = (performance.now() - startMs) / 1000 + TIME_TOLERANCE_S;
            // `onSample` can unsubscribe in the middle of a batch.
            while (sample.t <= dueTimeS && this.subscriptions.has(subscription)) {
                const dueSample = { ...sample, t: SENSOR_CLOCK_OFFSET_S + sample.t };
                sample = replay.next().value;
                onSample(dueSample);
            }
        }, 1000 / sampleRateHz);

        return () => {
            clearInterval(timer);
            this.subscriptions.delete(subscription);
        };
    }
}
