/** A second-order section with b1 = 2·gain, b2 = gain and a0 = 1. */
interface Section {
    gain: number;
    a1: number;
    a2: number;
}

/** 1/Q of the two pole pairs of a 4th-order Butterworth filter. */
const POLE_DAMPINGS = [2 * Math.cos(Math.PI / 8), 2 * Math.cos((3 * Math.PI) / 8)];

/** SciPy's default `padlen` for two sections. */
const PADDING_LENGTH = 15;

/** Bilinear transform of one pole pair, with the cutoff pre-warped. */
function designSection(damping: number, cutoffRatio: number): Section {
    const warped = Math.tan(Math.PI * cutoffRatio);
    const scale = 1 / (1 + damping * warped + warped * warped);
    return {
        gain: warped * warped * scale,
        a1: 2 * (warped * warped - 1) * scale,
        a2: (1 - damping * warped + warped * warped) * scale,
    };
}

/** Runs both sections in place (transposed direct form II), starting in steady state. */
function applySections(values: Float64Array, [first, second]: Section[]): void {
    const { gain: firstGain, a1: firstA1, a2: firstA2 } = first;
    const { gain: secondGain, a1: secondA1, a2: secondA2 } = second;
    let firstState1 = (1 - firstGain) * values[0];
    let firstState2 = (firstGain - firstA2) * values[0];
    let secondState1 = (1 - secondGain) * values[0];
    let secondState2 = (secondGain - secondA2) * values[0];

    const count = values.length;
    for (let index = 0; index < count; index++) {
        const firstInput = firstGain * values[index];
        const firstOutput = firstInput + firstState1;
        firstState1 = 2 * firstInput - firstA1 * firstOutput + firstState2;
        firstState2 = firstInput - firstA2 * firstOutput;

        const secondInput = secondGain * firstOutput;
        const secondOutput = secondInput + secondState1;
        secondState1 = 2 * secondInput - secondA1 * secondOutput + secondState2;
        secondState2 = secondInput - secondA2 * secondOutput;

        values[index] = secondOutput;
    }
}

/** Extends both ends by point reflection. */
function padSignal(values: Float64Array, paddingLength: number): Float64Array {
    const lastIndex = values.length - 1;
    const padded = new Float64Array(values.length + 2 * paddingLength);
    padded.set(values, paddingLength);
    for (let offset = 1; offset <= paddingLength; offset++) {
        padded[paddingLength - offset] = 2 * values[0] - values[offset];
        padded[paddingLength + lastIndex + offset] =
            2 * values[lastIndex] - values[lastIndex - offset];
    }
    return padded;
}

/** Zero-phase 4th-order Butterworth low-pass, equal to SciPy's `sosfiltfilt(butter(4, ...))`. */
export function applyLowPass(
    values: Float64Array,
    cutoffHz: number,
    sampleRateHz: number,
): Float64Array {
    const sections = POLE_DAMPINGS.map((damping) =>
        designSection(damping, cutoffHz / sampleRateHz),
    );
    const paddingLength = Math.max(Math.min(PADDING_LENGTH, values.length - 1), 0);
    const padded = padSignal(values, paddingLength);
    applySections(padded, sections);
    applySections(padded.reverse(), sections);
    return padded.reverse().subarray(paddingLength, paddingLength + values.length);
}
