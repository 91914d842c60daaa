import { prepareSignal } from './prepare';
import { sampleMotion } from '../../../dev/signals/sampling';
import { runToCompletion } from '../computation';

function prepareUprightPhone(gravity: number) {
    const motion = () => ({ accX: 0, accY: gravity, accZ: 0 });
    return runToCompletion(prepareSignal(sampleMotion(motion, 2, { sampleRateHz: 50 })));
}

test('resamples 2 s at 50 Hz to 201 grid points', () => {
    expect(prepareUprightPhone(9.81).signal?.acceleration.y).toHaveLength(201);
});

test.each([
    ['without gravity', 0],
    ['in g', 1],
    ['in ft/s²', 32.2],
])('rejects acceleration %s', (_, gravity) => {
    expect(prepareUprightPhone(gravity).failureReason).toBe('implausibleSignal');
});
