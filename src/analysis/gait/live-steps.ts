import { runToCompletion } from '../computation';
import type { LiveMonitor } from '../module';
import { findLowerBound, sliceSamples } from '../samples';
import type { SampleTable } from '../samples';
import { countStrides, splitIntoRuns } from './runs';
import { detectSteps } from './steps';
import { prepareSignal } from '../signal/prepare';

export interface LiveSteps {
    stepCount: number;
    longestRunStrideCount: number;
}

/** A contact is final once this much signal follows it; as much precedes it when it is detected. */
const CONTEXT_S = 8;

/** Two updates may time one contact differently, but by less than this. */
const SAME_CONTACT_TOLERANCE_S = 0.2;

function detectContactsSince(samples: SampleTable, startS: number): number[] {
    const recentSamples = sliceSamples(samples, findLowerBound(samples.t, startS));
    const { signal } = runToCompletion(prepareSignal(recentSamples));
    return signal ? runToCompletion(detectSteps(signal)).contactTimestampsS : [];
}

/**
 * Counts steps during a recording. Each update runs the final detector on the last 16 s only and
 * keeps the earlier contacts, so its cost does not grow with the recording.
 */
export function createLiveStepCounter(): LiveMonitor<LiveSteps> {
    let finalContactsS: number[] = [];
    let finalUntilS = -Infinity;

    return (samples) => {
        const lastFinalS = finalContactsS[finalContactsS.length - 1] ?? -Infinity;
        const minTimestampS = Math.max(
            lastFinalS + SAME_CONTACT_TOLERANCE_S,
            finalUntilS - CONTEXT_S / 2,
        );
        const contactsS = finalContactsS.concat(
            detectContactsSince(samples, finalUntilS - CONTEXT_S).filter(
                (timestampS) => timestampS > minTimestampS,
            ),
        );
        finalUntilS = (samples.t[samples.t.length - 1] ?? -Infinity) - CONTEXT_S;
        finalContactsS = contactsS.slice(0, findLowerBound(contactsS, finalUntilS));

        const { longestRunStrideCount } = countStrides(splitIntoRuns(contactsS));
        return { values: { stepCount: contactsS.length, longestRunStrideCount } };
    };
}
