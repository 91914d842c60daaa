import { z } from 'zod';

import { defineModule } from '../module';
import type { LiveMonitor } from '../module';
import { roundToDecimals } from '../risk';
import { sensorParamsSchema } from './params';
import { findStands } from '../transfer/stands';
import {
    analyzeTransferTest,
    monitorTransferTest,
    TRANSFER_DECLARATION,
    TRANSFER_PROTOCOL,
    transferResultsSchema,
} from '../transfer/timing';
import type { EventDetector } from '../transfer/timing';

export const CHAIR_STAND_RISE_COUNT = 5;

const resultsSchema = transferResultsSchema
    .extend({
        riseCount: z.number(),
        /** From the start tone or the previous seat contact to each seat contact. */
        repetitionDurationsS: z.array(z.number()),
    })
    .partial();

export type ChairStandParams = z.infer<typeof sensorParamsSchema>;
export type ChairStandResults = z.infer<typeof resultsSchema>;

export interface ChairStandLiveValues {
    riseCount: number;
    /** False without usable samples: the operator has to press Stop. */
    isTimedByPhone: boolean;
}

const detectChairStand: EventDetector<ChairStandResults> = (motion, startS) => {
    const stands = findStands(motion, startS).slice(0, CHAIR_STAND_RISE_COUNT);
    const seatContactsS = stands.flatMap(({ descent }) => descent?.seatContactS ?? []);
    const repetitionDurationsS = seatContactsS.map((seatContactS, index) =>
        roundToDecimals(seatContactS - (seatContactsS[index - 1] ?? startS), 2),
    );
    return {
        stands,
        lastDescent: stands.at(CHAIR_STAND_RISE_COUNT - 1)?.descent ?? null,
        hasMissingMovement: stands.length < CHAIR_STAND_RISE_COUNT,
        details: { riseCount: stands.length, repetitionDurationsS },
    };
};

/** A rise can drop out for an update or two. The count never falls, so no tone plays twice. */
function createChairStandMonitor(): LiveMonitor<ChairStandLiveValues> {
    let riseCount = 0;
    return (samples) => {
        const { stands, isTimedByPhone, isComplete } = monitorTransferTest(
            detectChairStand,
            samples,
        );
        riseCount = Math.max(riseCount, stands.length);
        return { values: { riseCount, isTimedByPhone }, repetitionCount: riseCount, isComplete };
    };
}

/** Five-times sit-to-stand, timed to the fifth seat contact. The gyroscope is optional. */
export const chairStandModule = defineModule({
    ...TRANSFER_DECLARATION,
    id: 'chairStand',
    methodVersion: 1,
    paramsSchema: sensorParamsSchema,
    resultsSchema,
    secondaryMetrics: [{ key: 'riseCount', unit: 'count', decimals: 0 }],
    supportsLowOverallRisk: false,
    recording: { ...TRANSFER_PROTOCOL, createLiveMonitor: createChairStandMonitor },
    analyze: (capture) => analyzeTransferTest(detectChairStand, capture),
});
