import { spawnSync } from 'node:child_process';

import { runToCompletion } from '@/analysis/computation';
import { getModule } from '@/analysis/modules';
import { formatCaptureRows } from '@/export/csv/format';

import { analyzeCsv } from './analyze-csv';
import { generateStanding } from '../dev/signals/standing';
import { generateTug } from '../dev/signals/transfers';
import { generateWalk } from '../dev/signals/walking';

const walk = generateWalk({ durationS: 6 }).samples;
const standing = generateStanding({ durationS: 10, swayScale: 2 });
const tug = generateTug().samples;

const warn = jest.fn();
afterEach(() => warn.mockClear());

function formatCsv(samples, convertTime = (timeS) => timeS) {
    const capture = { samples: { ...samples, t: samples.t.map(convertTime) }, answers: [] };
    return runToCompletion(formatCaptureRows(capture));
}

function analyze(moduleId, text, options = {}) {
    return analyzeCsv(getModule(moduleId), text, options, warn);
}

test('options give the distance and the time of a walk', () => {
    const options = { 'distance-m': '4', 'start-s': '0.5', 'end-s': '5.5' };

    expect(analyze('walking', formatCsv(walk), options)).toMatchObject({
        results: { velocityMps: 0.8, durationS: 5 },
        riskLevel: 'moderate',
    });
});

test('an assumed distance is reported', () => {
    analyze('walking', formatCsv(walk), { 'end-s': '5' });

    expect(warn).toHaveBeenCalledWith('No --distance-m; assuming 5 m.');
});

test('another stance does not keep the saved thresholds', () => {
    const text = `${formatCsv(standing)}#thresholds.lowRiskLimit,0.1\n#thresholds.highRiskLimit,0.2`;

    expect(analyze('postural', text).riskLevel).toBe('high');
    expect(analyze('postural', text, { surface: 'foam' }).riskLevel).toBe('low');
});

test.each([1e3, 1e9])('timestamps in units of 1/%i s give no risk, and a hint', (factor) => {
    const evaluation = analyze(
        'postural',
        formatCsv(standing, (timeS) => timeS * factor),
    );

    expect(evaluation).toMatchObject({ failureReason: 'sampleRateTooLow', riskLevel: null });
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('must be in seconds'));
});

test('epoch timestamps give the same time once --start-s is on their axis', () => {
    const text = formatCsv(tug, (timeS) => timeS + 1.7e9);

    expect(analyze('tug', text, { 'start-s': '1700000000' }).results.durationS).toBeCloseTo(
        analyze('tug', formatCsv(tug)).results.durationS,
        1,
    );
});

test.each([
    ['walking', {}, 0, 'Pass --start-s and --end-s'],
    ['walking', { 'end-s': 'soon' }, 0, '--end-s is "soon"'],
    ['walking', { 'end-s': '5', 'distance-m': '500' }, 0, '--distance-m is 500'],
    ['postural', { eyes: 'shut' }, 0, '--eyes is "shut"'],
    ['postural', { 'start-s': '2' }, 0, '--start-s does not apply'],
    ['tug', {}, 40, 'Column t begins at 40'],
    ['tug', { 'start-s': '0' }, 1.7e9, 'the limit is 120 s'],
    ['abc', {}, 0, 'itemIndex, value'],
])('%s with %j and t from %d is refused', (moduleId, options, offsetS, message) => {
    const text = formatCsv(tug, (timeS) => timeS + offsetS);

    expect(() => analyze(moduleId, text, options)).toThrow(message);
});

describe('the script', () => {
    const runScript = (...args) =>
        spawnSync(process.execPath, ['--import', 'tsx', 'scripts/analyze.ts', ...args], {
            encoding: 'utf8',
        });
    const FILE = 'test/fixtures/release-1/recordings/2026-03-01/S-001-walking.csv';

    test('prints the evaluation as JSON', () => {
        expect(JSON.parse(runScript('walking', FILE).stdout)).toMatchObject({
            status: 'valid',
            failureReason: null,
            results: { velocityMps: 1.25, durationS: 4 },
            riskLevel: 'low',
        });
    });

    test('exits with 1 and prints only the error', () => {
        expect(runScript('walking', 'package.json')).toMatchObject({
            status: 1,
            stdout: '',
            stderr: expect.stringContaining('Line 1'),
        });
    });
});
