import type { SensorSample } from '@/analysis/samples';

import {
    createProgressFilter,
    createSample,
    readAttitude,
    readGravity,
    readVector,
} from './readings';
import type { MotionEvent } from './readings';

const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Returns a listener that turns each DeviceMotion event into one sample. Core Motion reports the
 * negated acceleration, and the rotation rate in deg/s with alpha about z and gamma about x. An
 * event that arrives after a newer one is dropped, and the analysis interpolates across it.
 */
export function createIosNormalizer(onSample: (sample: SensorSample) => void) {
    const isProgress = createProgressFilter();

    return (event: MotionEvent): void => {
        const acceleration = readVector(event.accelerationIncludingGravity, -1);
        if (!isProgress(acceleration)) {
            return;
        }
        const { alpha, beta, gamma } = event.rotationRate ?? {};
        const rotationRate = readVector({ x: gamma, y: beta, z: alpha }, RADIANS_PER_DEGREE);
        onSample(createSample(acceleration, rotationRate, readAttitude(event), readGravity(event)));
    };
}
