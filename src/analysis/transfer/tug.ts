import { findStands } from './stands';
import type { Descent, Stand } from './stands';
import type { TrunkMotion } from './trunk-motion';
import { findTurns } from './turns';

export const TUG_PHASE_NAMES = ['standUp', 'walkOut', 'turn', 'walkBack', 'turnAndSit'] as const;
export type TugPhaseName = (typeof TUG_PHASE_NAMES)[number];

interface TugPhase {
    name: TugPhaseName;
    startS: number;
    endS: number;
}

interface TugEvents {
    /** The stand that holds the walk is the last; any others were false starts. */
    stands: Stand[];
    /** Null until the subject has sat down after both turns. */
    lastDescent: Descent | null;
    /** The phases that have ended, without gaps between them. */
    phases: TugPhase[];
    /** Of the turn at the mark, once it has ended. */
    peakTurnVelocityDegps?: number;
}

/** Phases from their consecutive end times, up to the first that is unknown. */
function buildPhases(startS: number, endTimesS: (number | null | undefined)[]): TugPhase[] {
    const phases: TugPhase[] = [];
    for (const name of TUG_PHASE_NAMES) {
        const phaseStartS = phases.at(-1)?.endS ?? startS;
        const endS = endTimesS[phases.length];
        if (typeof endS !== 'number') {
            break;
        }
        phases.push({ name, startS: phaseStartS, endS: Math.max(endS, phaseStartS) });
    }
    return phases;
}

/**
 * Segments a Timed Up and Go, complete or in progress, into the subtasks of Salarian et al. 2010.
 * It ends at the first seat contact after a rise, the turn at the mark and the start of the turn
 * before sitting. Without a gyroscope there are no turns, and so no end.
 */
export function findTugEvents(motion: TrunkMotion, startS: number): TugEvents {
    const { turnRateRadps, gridStartS } = motion;
    const allStands = findStands(motion, startS);
    if (allStands.length === 0 || !turnRateRadps) {
        return { stands: allStands.slice(0, 1), lastDescent: null, phases: [] };
    }

    const turns = findTurns(turnRateRadps, gridStartS, allStands[0].seatOffS);
    const markTurn = turns.at(0);
    const chairTurn = turns.at(1);
    const stands = allStands.filter(
        ({ seatOffS }, index) => index === 0 || seatOffS < (markTurn?.startS ?? Infinity),
    );
    const lastDescent = chairTurn ? findStands(motion, startS, chairTurn.startS)[0].descent : null;
    const phases = buildPhases(startS, [
        stands[stands.length - 1].uprightS,
        markTurn?.startS,
        markTurn?.endS && Math.min(markTurn.endS, chairTurn?.startS ?? Infinity),
        chairTurn?.startS,
        lastDescent?.seatContactS,
    ]);
    const peakTurnVelocityDegps = markTurn?.endS ? markTurn.peakVelocityDegps : undefined;
    return { stands, lastDescent, phases, peakTurnVelocityDegps };
}
