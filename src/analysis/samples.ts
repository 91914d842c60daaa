/** CSV column order. Units: t in s, acc and grav in m/s², gyro in rad/s, attitude in rad. */
export const SAMPLE_COLUMNS = [
    't',
    'accX',
    'accY',
    'accZ',
    'gyroX',
    'gyroY',
    'gyroZ',
    'roll',
    'pitch',
    'yaw',
    'gravX',
    'gravY',
    'gravZ',
] as const;

export type SampleColumn = (typeof SAMPLE_COLUMNS)[number];

/**
 * One sample in the phone frame: x right of the screen, y top, z out of the screen. `acc` includes
 * gravity, and the axis that points up reads +9.81 at rest. A missing channel is NaN.
 */
export type SensorSample = Record<SampleColumn, number>;

/** Samples stored by column. All columns have the same length. */
export type SampleTable = Record<SampleColumn, Float64Array>;

export const STANDARD_GRAVITY_MPS2 = 9.80665;

const INITIAL_CAPACITY = 1024;
const STORED_PRECISION = 1e5;

export function mapColumns<Value>(
    getValue: (column: SampleColumn) => Value,
): Record<SampleColumn, Value> {
    const entries = SAMPLE_COLUMNS.map((column) => [column, getValue(column)]);
    return Object.fromEntries(entries) as Record<SampleColumn, Value>;
}

/** Allocates a table of `rowCount` rows with every channel missing. */
export function createSampleTable(rowCount: number): SampleTable {
    return mapColumns(() => new Float64Array(rowCount).fill(NaN));
}

/** Returns a view, not a copy, of the rows in [startIndex, endIndex). */
export function sliceSamples(samples: SampleTable, startIndex: number, endIndex?: number) {
    return mapColumns((column) => samples[column].subarray(startIndex, endIndex));
}

/** Index of the first value that is at least `target`, in an ascending array. */
export function findLowerBound(values: ArrayLike<number>, target: number): number {
    let low = 0;
    let high = values.length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (values[middle] < target) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

/**
 * A growing sample table. Values are rounded to 5 decimals on entry, so the analysis reads exactly
 * the numbers that the CSV holds.
 */
export class SampleBuffer {
    private columns = createSampleTable(INITIAL_CAPACITY);
    private rowCount = 0;

    append(sample: SensorSample): void {
        if (this.rowCount === this.columns.t.length) {
            this.doubleCapacity();
        }
        for (const column of SAMPLE_COLUMNS) {
            // Adding 0 turns -0 into 0, which is what the CSV would hold.
            const value = Math.round(sample[column] * STORED_PRECISION) / STORED_PRECISION + 0;
            this.columns[column][this.rowCount] = Number.isFinite(value) ? value : NaN;
        }
        this.rowCount += 1;
    }

    /** Returns a view of the rows appended so far. Later appends do not change it. */
    getSamples(): SampleTable {
        return sliceSamples(this.columns, 0, this.rowCount);
    }

    private doubleCapacity(): void {
        this.columns = mapColumns((column) => {
            const values = new Float64Array(this.rowCount * 2);
            values.set(this.columns[column]);
            return values;
        });
    }
}
