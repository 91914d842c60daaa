import { z } from 'zod';

import type { AssessmentModule, ModuleParams } from '@/analysis/module';
import { chairStandModule } from '@/analysis/modules/chair-stand';
import type { ChairStandResults } from '@/analysis/modules/chair-stand';
import { tugModule } from '@/analysis/modules/tug';
import type { SampleTable } from '@/analysis/samples';

import type { Figure } from './figure';
import type { Recording } from './manifest';
import { analyzeCapture } from '../../dev/signals/capture';
import { replayLiveMonitor } from '../../dev/signals/live-replay';
import {
    addAccelerometerOffset,
    filterRows,
    removeGyroscope,
    stretchTime,
} from '../../dev/signals/perturb';
import { rotateSamples } from '../../dev/signals/rigid-body';
import { generateChairStand, generateTug, IMPAIRED_SUBJECTS } from '../../dev/signals/transfers';

const CONTACT_TOLERANCE_S = 0.4;
/** Later samples move a seat contact a little; the live result is the one that the app saves. */
const LIVE_TOLERANCE_S = 0.25;
/** The monitor must end a test whose recording lasts this long after the seat contact. */
const MAX_CONFIRMATION_S = 2;

type TransferModule = AssessmentModule<ModuleParams, ChairStandResults>;
const MODULES: TransferModule[] = [tugModule, chairStandModule];

const referenceSchema = z.object({
    riseTimestampsS: z.array(z.number()),
    firstSeatOffS: z.number(),
    lastSeatContactS: z.number(),
});

type Trial = z.infer<typeof referenceSchema> & { module: TransferModule; samples: SampleTable };

function stretchTrial(trial: Trial, factor: number): Trial {
    const samples = stretchTime(trial.samples, factor);
    return { ...trial, samples, lastSeatContactS: trial.lastSeatContactS * factor };
}

function mapSamples(map: (samples: SampleTable, trial: Trial) => SampleTable) {
    return (trial: Trial): Trial => ({ ...trial, samples: map(trial.samples, trial) });
}

const PERTURBATIONS: Record<string, (trial: Trial) => Trial> = {
    'every 4th sample': mapSamples((samples) => filterRows(samples, (_, index) => index % 4 === 0)),
    'phone sideways': mapSamples((samples) => rotateSamples(samples, [0, 0, 1], Math.PI / 2)),
    'phone upside down': mapSamples((samples) => rotateSamples(samples, [0, 0, 1], Math.PI)),
    'offset +0.2 m/s²': mapSamples((samples) => addAccelerometerOffset(samples, [0.2, 0.2, 0.2])),
    'offset -0.2 m/s²': mapSamples((samples) =>
        addAccelerometerOffset(samples, [-0.2, -0.2, -0.2]),
    ),
    'no chair-stand gyroscope': mapSamples((samples, { module }) =>
        module === chairStandModule ? removeGyroscope(samples) : samples,
    ),
    'starts 0.3 s before seat-off': mapSamples((samples, { firstSeatOffS }) =>
        filterRows(samples, (timeS) => timeS > firstSeatOffS - 0.3),
    ),
    'ends 0.4 s after contact': mapSamples((samples, { lastSeatContactS }) =>
        filterRows(samples, (timeS) => timeS < lastSeatContactS + 0.4),
    ),
    '1.5 times faster': (trial) => stretchTrial(trial, 1 / 1.5),
    '2 times slower': (trial) => stretchTrial(trial, 2),
};

function createFigure(name: string, value: number, limit: number, unit: string): Figure {
    return {
        name,
        value,
        unit,
        decimals: unit === 's' ? 2 : 0,
        direction: 'lowerIsBetter',
        target: limit,
        regressionLimit: limit,
    };
}

/** Contact times are NaN when there is no valid result. */
function scoreSamples({ module, riseTimestampsS }: Trial, samples: SampleTable) {
    const { status, results = {} } = analyzeCapture(module, { samples });
    return {
        riseCountError: Math.abs((results.riseTimestampsS?.length ?? 0) - riseTimestampsS.length),
        contactS: (status === 'valid' && results.lastSeatContactS) || NaN,
    };
}

/** The worst errors among the trials. */
function scoreTrials(name: string, trials: Trial[]): Figure[] {
    const scores = trials.map((trial) => scoreSamples(trial, trial.samples));
    const riseCountErrors = scores.map(({ riseCountError }) => riseCountError);
    const errorsS = trials.map((trial, index) =>
        Math.abs(scores[index].contactS - trial.lastSeatContactS),
    );
    return [
        createFigure(`${name}: rise count error`, Math.max(...riseCountErrors), 0, ''),
        createFigure(`${name}: seat contact error`, Math.max(...errorsS), CONTACT_TOLERANCE_S, 's'),
    ];
}

/** A recording may stop before the monitor has confirmed the contact; such a trial is left out. */
function scoreLiveMonitor(name: string, trials: Trial[]): Figure[] {
    const scores = trials.flatMap((trial) => {
        const { completedSamples } = replayLiveMonitor(trial.module, trial.samples);
        if (!completedSamples) {
            const tailS = trial.samples.t[trial.samples.t.length - 1] - trial.lastSeatContactS;
            return tailS < MAX_CONFIRMATION_S ? [] : { isEarly: false, errorS: NaN, shiftS: NaN };
        }
        const { contactS } = scoreSamples(trial, completedSamples);
        return {
            isEarly: completedSamples.t[completedSamples.t.length - 1] < trial.lastSeatContactS,
            errorS: Math.abs(contactS - trial.lastSeatContactS),
            shiftS: Math.abs(contactS - scoreSamples(trial, trial.samples).contactS),
        };
    });
    const label = `${name}, live (${scores.length} of ${trials.length})`;
    const getWorst = (key: 'errorS' | 'shiftS') =>
        Math.max(0, ...scores.map((score) => score[key]));
    const earlyCount = scores.filter(({ isEarly }) => isEarly).length;
    return [
        createFigure(`${label}: ended before sitting`, earlyCount, 0, ''),
        createFigure(`${label}: seat contact error`, getWorst('errorS'), CONTACT_TOLERANCE_S, 's'),
        createFigure(`${label}: against whole file`, getWorst('shiftS'), LIVE_TOLERANCE_S, 's'),
    ];
}

/** Standing and walking hold no transfer, so neither test may find its end in them. */
function scoreOtherActivities(recordings: Recording[]): Figure {
    const others = recordings.filter(
        ({ module, position }) =>
            MODULES.every(({ id }) => id !== module) &&
            (position === 'lower back' || position === 'waist'),
    );
    const endedCount = others.filter(({ samples }) =>
        MODULES.some((module) => analyzeCapture(module, { samples }).status === 'valid'),
    ).length;
    return createFigure(`${others.length} standing and walking files: timed`, endedCount, 0, '');
}

function generateTrials(): Trial[] {
    return Object.values(IMPAIRED_SUBJECTS).flatMap((options) => [
        { ...generateTug(options), module: tugModule },
        { ...generateChairStand(options), module: chairStandModule },
    ]);
}

/** Rises and the last seat contact against the optical reference, and against generated subjects. */
export function validateTransfers(recordings: Recording[]): Figure[] {
    const trials = recordings.flatMap(({ file, module: moduleId, reference, samples }) => {
        const module = MODULES.find(({ id }) => id === moduleId);
        return module && reference
            ? { file, module, samples, ...referenceSchema.parse(reference) }
            : [];
    });
    if (trials.length === 0) {
        return [];
    }

    // `stretchTime` needs the gyroscope.
    const gyroscopeTrials = trials.filter(({ samples }) => samples.gyroX.every(Number.isFinite));
    const generatedTrials = generateTrials();
    return [
        ...trials.flatMap((trial) => scoreTrials(trial.file, [trial])),
        ...scoreLiveMonitor('all files', trials),
        ...Object.entries(gyroscopeTrials.length > 0 ? PERTURBATIONS : {}).flatMap(
            ([name, perturb]) => scoreTrials(`all files, ${name}`, gyroscopeTrials.map(perturb)),
        ),
        scoreOtherActivities(recordings),
        ...scoreTrials('generated', generatedTrials),
        ...scoreLiveMonitor('generated', generatedTrials),
    ];
}
