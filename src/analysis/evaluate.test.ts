import fc from 'fast-check';

import type { AssessmentModule } from './module';
import { chairStandModule } from './modules/chair-stand';
import { posturalModule } from './modules/postural';
import { tugModule } from './modules/tug';
import { createSampleTable, SAMPLE_COLUMNS } from './samples';
import type { SampleTable } from './samples';
import { evaluateWithDefaults } from '../../dev/signals/capture';
import { filterRows, selectRows } from '../../dev/signals/perturb';
import { generateStanding, generateTablePhone } from '../../dev/signals/standing';
import { generateChairStand, generateTug } from '../../dev/signals/transfers';

test.each([
    [11.94, 'low'],
    [11.96, 'moderate'],
    [15.04, 'moderate'],
    [15.06, 'high'],
])('classifies %p s as displayed to 1 decimal: %s', (endS, expectedLevel) => {
    const evaluation = evaluateWithDefaults(tugModule, { endS, endReason: 'operator' });

    expect(evaluation.riskLevel).toBe(expectedLevel);
});

test('a test that the subject could not complete is high risk, without a metric', () => {
    const evaluation = evaluateWithDefaults(posturalModule, { endReason: 'notCompleted' });

    expect(evaluation).toMatchObject({ status: 'valid', riskLevel: 'high', riskScore: 100 });
    expect(evaluation.results).toEqual({});
});

test('a primary metric that is not finite gives no risk level', () => {
    const module: AssessmentModule = {
        ...tugModule,
        *analyze() {
            return { status: 'valid', results: { durationS: NaN }, qualityFlags: [] };
        },
    };

    expect(evaluateWithDefaults(module, {})).toMatchObject({ status: 'failed', riskLevel: null });
});

const sampleRateHz = 50;
const RECORDINGS: [string, AssessmentModule, SampleTable][] = [
    ['postural', posturalModule, generateStanding({ durationS: 12, sampleRateHz })],
    ['tug', tugModule, generateTug({ sampleRateHz }).samples],
    ['chairStand', chairStandModule, generateChairStand({ sampleRateHz }).samples],
];
const tableSamples = generateTablePhone({ durationS: 12, sampleRateHz });

function isFiniteThroughout(value: unknown): boolean {
    if (typeof value === 'object' && value !== null) {
        return Object.values(value).every(isFiniteThroughout);
    }
    return typeof value !== 'number' || Number.isFinite(value);
}

const faultArbitrary = fc.record({
    kind: fc.constantFrom('gap', 'duplicate', 'backward', 'nonFinite', 'timeJump'),
    startIndex: fc.nat(600),
    rowCount: fc.integer({ min: 1, max: 80 }),
    column: fc.constantFrom(...SAMPLE_COLUMNS.slice(0, 7)),
    value: fc.constantFrom(NaN, Infinity, -Infinity),
});
type Fault = typeof faultArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function injectFault(samples: SampleTable, { kind, startIndex, rowCount, column, value }: Fault) {
    const rowIndices = Array.from(samples.t.keys());
    const affected = rowIndices.slice(startIndex, startIndex + rowCount);
    const replacement = {
        gap: [],
        duplicate: [...affected, ...affected],
        backward: [...affected].reverse(),
        nonFinite: affected,
        timeJump: affected,
    }[kind];
    rowIndices.splice(startIndex, rowCount, ...replacement);
    const faulty = selectRows(samples, rowIndices);
    if (kind === 'nonFinite') {
        faulty[column].fill(value, startIndex, startIndex + rowCount);
    } else if (kind === 'timeJump') {
        faulty.t.fill(1e9, startIndex, startIndex + 1);
    }
    return faulty;
}

describe.each(RECORDINGS)('%s', (_, module, samples) => {
    const scaleAcceleration = (factor: number) => ({
        ...samples,
        accX: samples.accX.map((value) => value * factor),
        accY: samples.accY.map((value) => value * factor),
        accZ: samples.accZ.map((value) => value * factor),
    });

    test.each([
        ['no samples', 'sampleRateTooLow', createSampleTable(0)],
        ['only NaN', 'sampleRateTooLow', createSampleTable(500)],
        ['a 5 Hz stream', 'sampleRateTooLow', filterRows(samples, (_, index) => index % 10 === 0)],
        ['20% in gaps', 'tooManyGaps', filterRows(samples, (timeS) => timeS % 1 < 0.8)],
        ['acceleration in g', 'implausibleSignal', scaleAcceleration(1 / 9.81)],
    ])('%s fails as %s, without a risk level', (_, failureReason, unusableSamples) => {
        const evaluation = evaluateWithDefaults(module, { samples: unusableSamples });

        expect(evaluation).toMatchObject({ status: 'failed', failureReason, riskLevel: null });
    });

    test('a phone on a table has no risk level', () => {
        expect(evaluateWithDefaults(module, { samples: tableSamples }).riskLevel).toBeNull();
    });

    test('two samples have no risk level', () => {
        const evaluation = evaluateWithDefaults(module, { samples: selectRows(samples, [0, 1]) });

        expect(evaluation.riskLevel).toBeNull();
    });

    test('repeated and reordered rows do not change the evaluation', () => {
        const rowIndices = Array.from(samples.t.keys());
        const reordered = selectRows(samples, [...[...rowIndices].reverse(), ...rowIndices]);

        expect(evaluateWithDefaults(module, { samples: reordered })).toEqual(
            evaluateWithDefaults(module, { samples }),
        );
    });

    test('a faulty stream gives finite results, and a risk level only when it is valid', () => {
        const monitor = module.recording!.createLiveMonitor!(module.paramsSchema.parse({}));
        const property = fc.property(fc.array(faultArbitrary, { maxLength: 4 }), (faults) => {
            const faultySamples = faults.reduce(injectFault, samples);

            const evaluation = evaluateWithDefaults(module, { samples: faultySamples });

            expect(isFiniteThroughout([evaluation, monitor(faultySamples)])).toBe(true);
            expect(evaluation.riskLevel !== null).toBe(evaluation.status === 'valid');
        });

        fc.assert(property, { seed: 1, numRuns: 30 });
    });

    // Up to 10% of the time may lie in gaps, and no sway is measured inside one.
    test('a gap either fails the test or changes its metric by under 10%', () => {
        const measure = (measuredSamples: SampleTable) =>
            evaluateWithDefaults(module, { samples: measuredSamples }).results[
                module.primaryMetric.key
            ] as number | undefined;
        const expected = measure(samples)!;
        const property = fc.property(fc.nat(120), fc.nat(10), (startTenths, lengthTenths) => {
            const isKept = (timeS: number) =>
                10 * timeS <= startTenths || 10 * timeS >= startTenths + lengthTenths;

            const value = measure(filterRows(samples, isKept)) ?? expected;

            expect(Math.abs(value / expected - 1)).toBeLessThan(0.1);
        });

        fc.assert(property, { seed: 1, numRuns: 30 });
    });
});
