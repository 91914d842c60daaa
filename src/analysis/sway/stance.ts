import { z } from 'zod';

export const EYES = ['open', 'closed'] as const;
export const FEET = ['apart', 'together'] as const;
export const SURFACES = ['firm', 'foam'] as const;

export const stanceSchema = z.object({
    eyes: z.enum(EYES).default('open'),
    feet: z.enum(FEET).default('apart'),
    surface: z.enum(SURFACES).default('firm'),
});

export type Stance = z.infer<typeof stanceSchema>;

/** All eight stances; the first is the reference stance. */
export const STANCES: Stance[] = SURFACES.flatMap((surface) =>
    FEET.flatMap((feet) => EYES.map((eyes) => ({ eyes, feet, surface }))),
);

export function getStanceKey({ eyes, feet, surface }: Stance): string {
    return `${eyes}-${feet}-${surface}`;
}
