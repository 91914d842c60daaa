import { z } from 'zod';

export const SAMPLE_RATES_HZ = [50, 100] as const;
export type SampleRateHz = (typeof SAMPLE_RATES_HZ)[number];

export const WALKING_AIDS = ['none', 'cane', 'walker', 'other'] as const;

export const walkingAidSchema = z.enum(WALKING_AIDS).default('none');

/** Parameters of every sensor test. `sampleRateHz` is unknown for a file from another source. */
export const sensorParamsSchema = z.object({
    sampleRateHz: z.literal(SAMPLE_RATES_HZ).optional(),
});
