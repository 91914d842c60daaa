import dayjs from 'dayjs';

import type { HistoryEntry } from './entry';
import { walkingModule } from '../modules/walking';

export const SEXES = ['F', 'M', 'other', 'unknown'] as const;
export type Sex = (typeof SEXES)[number];

export interface Demographics {
    birthYear: number | null;
    sex: Sex | null;
}

/** The mean of a module's primary metric in healthy people of one sex and decade of age. */
export interface Norm {
    value: number;
    sex: 'F' | 'M';
    minAgeYears: number;
    /** Null for the open-ended oldest group. */
    maxAgeYears: number | null;
}

/** Mean comfortable velocity by decade, from the 20s to 80 and over (Bohannon and Andrews 2011). */
const MEAN_VELOCITIES_MPS = {
    M: [1.36, 1.43, 1.43, 1.43, 1.34, 1.26, 0.97],
    F: [1.34, 1.34, 1.39, 1.31, 1.24, 1.13, 0.94],
};
const YOUNGEST_DECADE = 2;
const OLDEST_DECADE = 8;

/** Only gait velocity has norms. Age is the year of the test minus the birth year. */
export function findNorm(entry: HistoryEntry, { birthYear, sex }: Demographics): Norm | null {
    if (entry.moduleId !== walkingModule.id || birthYear === null || (sex !== 'F' && sex !== 'M')) {
        return null;
    }
    const ageYears = dayjs(entry.startedAt).year() - birthYear;
    const decade = Math.min(Math.floor(ageYears / 10), OLDEST_DECADE);
    if (decade < YOUNGEST_DECADE) {
        return null;
    }
    return {
        value: MEAN_VELOCITIES_MPS[sex][decade - YOUNGEST_DECADE],
        sex,
        minAgeYears: decade * 10,
        maxAgeYears: decade === OLDEST_DECADE ? null : decade * 10 + 9,
    };
}
