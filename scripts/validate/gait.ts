import { z } from 'zod';

import { dynamicModule } from '@/analysis/modules/dynamic';
import type { DynamicResults } from '@/analysis/modules/dynamic';
import { posturalModule } from '@/analysis/modules/postural';
import { walkingModule } from '@/analysis/modules/walking';
import { computeMean } from '@/analysis/signal/statistics';

import type { Figure } from './figure';
import type { Recording } from './manifest';
import { PERTURBATIONS } from './perturbations';
import { scoreSteps } from './step-scoring';
import { CHAOTIC_MAPS, estimateMapExponent } from '../../dev/reference/chaotic-maps';
import { analyzeCapture } from '../../dev/signals/capture';
import { replayLiveMonitor } from '../../dev/signals/live-replay';

const truthSchema = z
    .object({
        initialContactTimestampsS: z.array(z.number()),
        stepCount: z.number(),
        lyapunovExponent: z.number(),
    })
    .partial();

interface AnalyzedWalk extends Recording {
    truth: z.infer<typeof truthSchema>;
    results: DynamicResults;
}

type Scale = Omit<Figure, 'name' | 'value' | 'target' | 'regressionLimit'>;

const F1: Scale = { unit: '', decimals: 4, direction: 'higherIsBetter' };
const PERCENT: Scale = { unit: '%', decimals: 2, direction: 'lowerIsBetter' };
const MILLISECONDS: Scale = { unit: 'ms', decimals: 1, direction: 'lowerIsBetter' };
const COUNT: Scale = { unit: '', decimals: 0, direction: 'lowerIsBetter' };
const EXPONENT: Scale = { unit: '', decimals: 3, direction: 'lowerIsBetter' };

const findMaximum = (values: number[]) => Math.max(...values);
const findMinimum = (values: number[]) => Math.min(...values);

function createFigure(
    name: string,
    value: number,
    scale: Scale,
    [target, regressionLimit]: [target: number, regressionLimit: number],
): Figure {
    return { name, value, ...scale, target, regressionLimit };
}

function computeErrorPercent(value: number | undefined, expected: number | undefined): number {
    return 100 * Math.abs((value ?? NaN) / (expected ?? NaN) - 1);
}

/** Analyses a recording whole, whatever start and end its reference gives. */
function analyzeWalk(recording: Recording): AnalyzedWalk {
    const { module, samples, reference, expected } = recording;
    const { results = {} } =
        module === walkingModule.id
            ? analyzeCapture(walkingModule, { samples })
            : analyzeCapture(dynamicModule, { samples });
    const truth = { ...truthSchema.parse(reference ?? {}), ...truthSchema.parse(expected ?? {}) };
    return { ...recording, truth, results };
}

function scoreWalks(walks: AnalyzedWalk[]) {
    return walks.flatMap(({ file, truth: { initialContactTimestampsS: referenceS }, results }) =>
        referenceS
            ? { file, ...scoreSteps(results.initialContactTimestampsS ?? [], referenceS) }
            : [],
    );
}

function validateContinuousSteps(walks: AnalyzedWalk[]): Figure[] {
    const scores = scoreWalks(walks);
    const f1Scores = scores.map(({ f1 }) => f1);
    const cadenceError = computeMean(scores.map((score) => score.cadenceErrorPercent));
    const strideTimeError = computeMean(scores.map((score) => score.strideTimeErrorMs));
    const figures = [
        createFigure('Step F1, mean', computeMean(f1Scores), F1, [0.995, 0.998]),
        createFigure('Step F1, worst file', findMinimum(f1Scores), F1, [0.97, 0.985]),
        createFigure('Cadence error, mean', cadenceError, PERCENT, [0.3, 0.2]),
        createFigure('Stride time error, mean', strideTimeError, MILLISECONDS, [12, 11]),
    ];
    return scores.length > 0 ? figures : [];
}

/** The same walks as another subject or another phone would have recorded them. */
function validatePerturbedSteps(walks: AnalyzedWalk[]): Figure[] {
    const scoredWalks = walks.filter(({ truth }) => truth.initialContactTimestampsS);
    return (scoredWalks.length > 0 ? PERTURBATIONS : []).map(
        ({ name, timeScale = 1, perturbSamples }) => {
            const f1Scores = scoredWalks.map(({ samples, truth }) => {
                const perturbed = { ...samples, ...perturbSamples?.(samples) };
                perturbed.t = perturbed.t.map((timeS) => timeS * timeScale);
                const { results } = analyzeCapture(dynamicModule, { samples: perturbed });
                const detectedS = results?.initialContactTimestampsS?.map(
                    (timeS) => timeS / timeScale,
                );
                return scoreSteps(detectedS ?? [], truth.initialContactTimestampsS!).f1;
            });
            return createFigure(
                `Step F1, mean, ${name}`,
                computeMean(f1Scores),
                F1,
                [0.995, 0.995],
            );
        },
    );
}

function validateStanding(recordings: Recording[]): Figure[] {
    const stepCounts = recordings
        .filter(({ module }) => module === posturalModule.id)
        .map((recording) => analyzeWalk(recording).results.stepCount ?? NaN);
    const figure = createFigure(
        'Steps while standing, worst',
        findMaximum(stepCounts),
        COUNT,
        [0, 0],
    );
    return stepCounts.length > 0 ? [figure] : [];
}

function validateTimedWalkSteps(walks: AnalyzedWalk[]): Figure[] {
    return scoreWalks(walks).map(({ file, f1 }) =>
        createFigure(`${file}: step F1`, f1, F1, [0.9, 0.93]),
    );
}

function validateStepCounts(walks: AnalyzedWalk[]): Figure[] {
    return walks
        .filter(({ truth }) => truth.stepCount !== undefined)
        .map(({ file, truth, results }) => {
            const errorPercent = computeErrorPercent(results.stepCount, truth.stepCount);
            return createFigure(`${file}: step count error`, errorPercent, PERCENT, [2, 1.5]);
        });
}

function validateExponents(walks: AnalyzedWalk[]): Figure[] {
    const differences = walks.flatMap(({ truth: { lyapunovExponent: expected }, results }) =>
        expected === undefined ? [] : Math.abs((results.lyapunovExponent ?? NaN) - expected),
    );
    const figures = [
        createFigure(
            'Exponent difference, mean',
            computeMean(differences),
            EXPONENT,
            [0.02, 0.015],
        ),
        createFigure(
            'Exponent difference, worst',
            findMaximum(differences),
            EXPONENT,
            [0.06, 0.05],
        ),
    ];
    return differences.length > 0 ? figures : [];
}

function validateChaoticMaps(): Figure[] {
    return CHAOTIC_MAPS.map((map) => {
        const errorPercent = computeErrorPercent(estimateMapExponent(map), map.exponent);
        return createFigure(`${map.name} map: exponent error`, errorPercent, PERCENT, [2, 2]);
    });
}

function validateLiveCount(walks: AnalyzedWalk[]): Figure[] {
    const errorsPercent = walks.map(({ samples, results }) => {
        const { updates } = replayLiveMonitor(dynamicModule, samples);
        return computeErrorPercent(updates.at(-1)?.values.stepCount, results.stepCount);
    });
    const name = 'Live against final step count, worst';
    return walks.length > 0
        ? [createFigure(name, findMaximum(errorsPercent), PERCENT, [3, 2.5])]
        : [];
}

/** Steps against each recording's reference system, and exponents against independent values. */
export function validateGait(recordings: Recording[]): Figure[] {
    const [timedWalks, continuousWalks] = [walkingModule, dynamicModule].map(({ id }) =>
        recordings.filter(({ module }) => module === id).map(analyzeWalk),
    );
    const figures = [
        ...validateContinuousSteps(continuousWalks),
        ...validatePerturbedSteps(continuousWalks),
        ...validateTimedWalkSteps(timedWalks),
        ...validateStanding(recordings),
        ...validateStepCounts(continuousWalks),
        ...validateLiveCount(continuousWalks),
        ...validateExponents(continuousWalks),
    ];
    return figures.length > 0 ? [...figures, ...validateChaoticMaps()] : [];
}
