import { mapColumns, STANDARD_GRAVITY_MPS2 } from '@/analysis/samples';
import type { SampleTable } from '@/analysis/samples';
import type { Vector } from '@/analysis/signal/body-axes';

const ACCELERATION_COLUMNS = ['accX', 'accY', 'accZ'] as const;
const GYROSCOPE_COLUMNS = ['gyroX', 'gyroY', 'gyroZ'] as const;
const GRAVITY_TIME_CONSTANT_S = 2;

/** A table of the given rows, which may repeat and be in any order. */
export function selectRows(samples: SampleTable, rowIndices: number[]): SampleTable {
    return mapColumns((column) => Float64Array.from(rowIndices, (index) => samples[column][index]));
}

/** A copy with only the rows that satisfy `isKept`. */
export function filterRows(
    samples: SampleTable,
    isKept: (timeS: number, rowIndex: number) => boolean,
): SampleTable {
    const rowIndices = Array.from(samples.t.keys());
    return selectRows(
        samples,
        rowIndices.filter((rowIndex) => isKept(samples.t[rowIndex], rowIndex)),
    );
}

export function removeGyroscope(samples: SampleTable): SampleTable {
    const missing = new Float64Array(samples.t.length).fill(NaN);
    return { ...samples, gyroX: missing, gyroY: missing, gyroZ: missing };
}

/** The recording of an accelerometer with a constant offset. */
export function addAccelerometerOffset(samples: SampleTable, offsetMps2: Vector): SampleTable {
    const [accX, accY, accZ] = ACCELERATION_COLUMNS.map((column, axis) =>
        samples[column].map((value) => value + offsetMps2[axis]),
    );
    return { ...samples, accX, accY, accZ };
}

/**
 * The same path, travelled `factor` times more slowly: angular velocity falls by `factor`, and the
 * acceleration apart from gravity by its square. The gyroscope separates gravity, so it is required.
 */
export function stretchTime(samples: SampleTable, factor: number): SampleTable {
    const stretched = mapColumns((column) => samples[column].slice());
    let gravity = ACCELERATION_COLUMNS.map((column) => samples[column][0]);
    samples.t.forEach((timeS, rowIndex) => {
        const intervalS = timeS - samples.t[Math.max(rowIndex - 1, 0)];
        const acceleration = ACCELERATION_COLUMNS.map((column) => samples[column][rowIndex]);
        const rate = GYROSCOPE_COLUMNS.map((column) => samples[column][rowIndex]);
        gravity = gravity.map((value, axis, previous) => {
            const [next, last] = [(axis + 1) % 3, (axis + 2) % 3];
            const rotation = previous[next] * rate[last] - previous[last] * rate[next];
            const correction = (acceleration[axis] - value) / GRAVITY_TIME_CONSTANT_S;
            return value + intervalS * (rotation + correction);
        });

        const scale = STANDARD_GRAVITY_MPS2 / Math.hypot(...gravity);
        gravity.forEach((value, axis) => {
            stretched[ACCELERATION_COLUMNS[axis]][rowIndex] =
                scale * value + (acceleration[axis] - scale * value) / factor ** 2;
            stretched[GYROSCOPE_COLUMNS[axis]][rowIndex] = rate[axis] / factor;
        });
        stretched.t[rowIndex] = timeS * factor;
    });
    return stretched;
}
