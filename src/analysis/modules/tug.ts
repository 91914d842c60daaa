import { z } from 'zod';

import { defineModule } from '../module';
import type { LiveMonitor } from '../module';
import { sensorParamsSchema, walkingAidSchema } from './params';
import {
    analyzeTransferTest,
    monitorTransferTest,
    TRANSFER_DECLARATION,
    TRANSFER_PROTOCOL,
    transferResultsSchema,
} from '../transfer/timing';
import type { EventDetector } from '../transfer/timing';
import { findTugEvents, TUG_PHASE_NAMES } from '../transfer/tug';
import type { TugPhaseName } from '../transfer/tug';

const paramsSchema = sensorParamsSchema.extend({ walkingAid: walkingAidSchema });

const phaseSchema = z.object({
    name: z.enum(TUG_PHASE_NAMES),
    startS: z.number(),
    endS: z.number(),
});

const resultsSchema = transferResultsSchema
    .extend({ phases: z.array(phaseSchema), peakTurnVelocityDegps: z.number() })
    .partial();

export type TugParams = z.infer<typeof paramsSchema>;
export type TugResults = z.infer<typeof resultsSchema>;

export interface TugLiveValues {
    /** The phase in progress. */
    phase: TugPhaseName;
    /** False without a gyroscope or usable samples: the operator has to press Stop. */
    isTimedByPhone: boolean;
}

const detectTug: EventDetector<TugResults> = (motion, startS) => {
    const { stands, lastDescent, phases, peakTurnVelocityDegps } = findTugEvents(motion, startS);
    return {
        stands,
        lastDescent,
        hasMissingMovement: motion.turnRateRadps
            ? !phases.some(({ name }) => name === 'walkBack')
            : stands.length === 0,
        details: {
            ...(phases.length > 0 && { phases }),
            ...(peakTurnVelocityDegps !== undefined && { peakTurnVelocityDegps }),
        },
        failureReason: motion.turnRateRadps ? undefined : 'gyroscopeMissing',
    };
};

/** A turn that seemed over can resume with the next step, but the phase shown never goes back. */
function createTugMonitor(): LiveMonitor<TugLiveValues> {
    let endedPhaseCount = 0;
    return (samples) => {
        const { details, isTimedByPhone, isComplete } = monitorTransferTest(detectTug, samples);
        endedPhaseCount = Math.max(endedPhaseCount, details?.phases?.length ?? 0);
        const phase = TUG_PHASE_NAMES[Math.min(endedPhaseCount, TUG_PHASE_NAMES.length - 1)];
        return { values: { phase, isTimedByPhone }, isComplete };
    };
}

/** Timed Up and Go (Podsiadlo and Richardson 1991): rise, walk 3 m, turn, walk back and sit. */
export const tugModule = defineModule({
    ...TRANSFER_DECLARATION,
    id: 'tug',
    methodVersion: 1,
    paramsSchema,
    resultsSchema,
    secondaryMetrics: [{ key: 'peakTurnVelocityDegps', unit: 'degps', decimals: 0 }],
    supportsLowOverallRisk: true,
    recording: { ...TRANSFER_PROTOCOL, createLiveMonitor: createTugMonitor },
    analyze: (capture) => analyzeTransferTest(detectTug, capture),
});
