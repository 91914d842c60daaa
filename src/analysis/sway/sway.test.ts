import { computeSway } from './sway';
import { sampleMotion } from '../../../dev/signals/sampling';
import { runToCompletion } from '../computation';
import { STANDARD_GRAVITY_MPS2 } from '../samples';
import { prepareSignal } from '../signal/prepare';

const DURATION_S = 20;
const FREQUENCY_HZ = 0.5;

/** Sway of an upright phone whose acceleration follows a periodic path. */
function measurePath(
    getPoint: (phaseRad: number) => [forwardMps2: number, rightMps2: number],
    frequencyHz = FREQUENCY_HZ,
) {
    const motion = (timeS: number) => {
        const [forwardMps2, rightMps2] = getPoint(2 * Math.PI * frequencyHz * timeS);
        return { accX: rightMps2, accY: STANDARD_GRAVITY_MPS2, accZ: -forwardMps2 };
    };
    const samples = sampleMotion(motion, DURATION_S, { noiseMps2: 0 });
    return computeSway(runToCompletion(prepareSignal(samples)).signal!);
}

test('a circle of radius r has the path 2πr per turn', () => {
    const { metrics } = measurePath((phase) => [0.1 * Math.sin(phase), 0.1 * Math.cos(phase)]);

    const expectedVelocityMps3 = 2 * Math.PI * 0.1 * FREQUENCY_HZ;
    expect(metrics.swayVelocityMps3).toBeCloseTo(expectedVelocityMps3, 3);
    expect(metrics.pathLengthMps2).toBeCloseTo(expectedVelocityMps3 * DURATION_S, 1);
});

test('an ellipse with semi-axes a and b has the area π·5.991·a·b/2', () => {
    const { metrics } = measurePath((phase) => [0.2 * Math.sin(phase), 0.1 * Math.cos(phase)]);

    expect(metrics.swayAreaM2ps4).toBeCloseTo((Math.PI * 5.991 * 0.2 * 0.1) / 2, 3);
});

test('a sinusoid of amplitude a has the RMS a/√2 on its own axis', () => {
    const { metrics } = measurePath((phase) => [0.2 * Math.sin(phase), 0.1 * Math.cos(phase)]);

    expect(metrics.anteroposteriorRmsMps2).toBeCloseTo(0.2 / Math.SQRT2, 3);
    expect(metrics.mediolateralRmsMps2).toBeCloseTo(0.1 / Math.SQRT2, 3);
});

test('a line from back left to front right has no area and lies at 45°', () => {
    const { metrics, ellipse } = measurePath((phase) => [Math.sin(phase), Math.sin(phase)]);

    expect(metrics.swayAreaM2ps4).toBeCloseTo(0, 5);
    expect(ellipse.angleRad).toBeCloseTo(Math.PI / 4, 3);
});

test('the signal is positive forward and to the right', () => {
    const { signal } = measurePath((phase) => [0.2 * Math.sin(phase), 0.1 * Math.sin(phase)]);

    const quarterPeriodIndex = 50;
    expect(signal.anteroposterior[quarterPeriodIndex]).toBeCloseTo(0.2, 3);
    expect(signal.mediolateral[quarterPeriodIndex]).toBeCloseTo(0.1, 3);
});

test('the filter halves the amplitude at its cutoff of 3.5 Hz', () => {
    const { metrics } = measurePath((phase) => [0.2 * Math.sin(phase), 0], 3.5);

    expect(metrics.anteroposteriorRmsMps2).toBeCloseTo(0.1 / Math.SQRT2, 3);
});
