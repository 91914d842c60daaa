import { STANDARD_GRAVITY_MPS2 } from '@/analysis/samples';
import type { SensorSample } from '@/analysis/samples';

import {
    createProgressFilter,
    createSample,
    MISSING_READING,
    readAttitude,
    readGravity,
    readVector,
} from './readings';
import type { MotionEvent, Reading, VectorEvent } from './readings';

/** A reading further than this from a sample is missing from it, instead of being held. */
const MAX_READING_AGE_S = 0.1;

/** Bounds the memory of a sensor that keeps running after the accelerometer has stopped. */
const MAX_HISTORY_LENGTH = 32;

function computeMean(readings: Reading[]): Reading {
    const sum = { timeS: 0, x: 0, y: 0, z: 0 };
    for (const reading of readings) {
        sum.timeS += reading.timeS;
        sum.x += reading.x;
        sum.y += reading.y;
        sum.z += reading.z;
    }
    const count = readings.length;
    return { timeS: sum.timeS / count, x: sum.x / count, y: sum.y / count, z: sum.z / count };
}

/** The recent readings of a sensor whose timestamps differ from the accelerometer's. */
class ReadingHistory {
    private readonly isProgress = createProgressFilter();
    private readonly readings: Reading[] = [];

    add(reading: Reading): void {
        if (this.isProgress(reading) && this.readings.push(reading) > MAX_HISTORY_LENGTH) {
            this.readings.shift();
        }
    }

    findNearest(timeS: number): Reading {
        let nearest = MISSING_READING;
        let nearestAgeS = MAX_READING_AGE_S;
        for (const reading of this.readings) {
            const ageS = Math.abs(reading.timeS - timeS);
            if (ageS <= nearestAgeS) {
                nearest = reading;
                nearestAgeS = ageS;
            }
        }
        return nearest;
    }

    /** Mean of the readings in [startS, endS), or the nearest reading when there is none. */
    computeIntervalMean(startS: number, endS: number): Reading {
        const readings = this.readings.filter(({ timeS }) => timeS >= startS && timeS < endS);
        return readings.length > 0 ? computeMean(readings) : this.findNearest((startS + endS) / 2);
    }
}

/**
 * Merges Android's three event streams into samples at no more than `sampleRateHz`.
 *
 * The accelerometer alone drives the output, so samples stop when it stops, whatever DeviceMotion
 * keeps repeating. Its readings are averaged within each output interval, which attenuates the
 * noise that dropping them would alias, and the sample takes their mean timestamp. An interval
 * without a reading yields no sample, so a slow sensor shows its true rate. Attitude and gravity
 * take the nearest reading: they are slower than the output, and angles wrap around.
 */
export class AndroidNormalizer {
    private readonly isProgress = createProgressFilter();
    private readonly rotationRates = new ReadingHistory();
    private readonly attitudes = new ReadingHistory();
    private readonly gravities = new ReadingHistory();
    private readonly intervalS: number;
    private intervalStartS: number | undefined;
    private accelerations: Reading[] = [];

    constructor(
        sampleRateHz: number,
        private readonly onSample: (sample: SensorSample) => void,
    ) {
        this.intervalS = 1 / sampleRateHz;
    }

    addAccelerometerEvent(event: VectorEvent): void {
        const reading = readVector(event, STANDARD_GRAVITY_MPS2);
        if (!this.isProgress(reading)) {
            return;
        }
        // Centred on the first reading, so that a sensor at the output rate avoids the boundaries.
        const startS = this.intervalStartS ?? reading.timeS - this.intervalS / 2;
        const elapsedIntervalCount = Math.floor((reading.timeS - startS) / this.intervalS);
        this.intervalStartS = startS + elapsedIntervalCount * this.intervalS;

        if (elapsedIntervalCount < 1) {
            this.accelerations.push(reading);
            return;
        }
        const acceleration = computeMean(this.accelerations);
        this.accelerations = [reading];
        this.onSample(
            createSample(
                acceleration,
                this.rotationRates.computeIntervalMean(startS, startS + this.intervalS),
                this.attitudes.findNearest(acceleration.timeS),
                this.gravities.findNearest(acceleration.timeS),
            ),
        );
    }

    addGyroscopeEvent(event: VectorEvent): void {
        this.rotationRates.add(readVector(event));
    }

    addMotionEvent(event: MotionEvent): void {
        this.attitudes.add(readAttitude(event));
        this.gravities.add(readGravity(event));
    }
}
