import dayjs from 'dayjs';
import { z } from 'zod';

import { parseDecimal } from '@/analysis/decimal';
import { DATE_FORMAT } from '@/analysis/history/overall-risk';
import { createNoteSchema } from '@/components/forms/schemas';
import { t } from '@/locale';

const MIN_YEAR = 1900;

const dateSchema = z
    .object({ day: z.string(), month: z.string(), year: z.string() })
    .transform((parts, context) => {
        const [day, month, year] = [parts.day, parts.month, parts.year].map(parseDecimal);
        const date = dayjs(new Date(year, month - 1, day));
        // `Date` rolls 31 February over into March, which the comparison detects.
        const isReal =
            year >= MIN_YEAR &&
            date.year() === year &&
            date.month() === month - 1 &&
            date.date() === day;
        if (!isReal || date.isAfter(dayjs(), 'day')) {
            const message = isReal
                ? t('falls.futureDate')
                : t('falls.invalidDate', { year: dayjs().year() - 1 });
            context.addIssue({ code: 'custom', message });
            return z.NEVER;
        }
        return date.format(DATE_FORMAT);
    });

export function createFallSchema(birthYear: number | null) {
    const minYear = birthYear ?? MIN_YEAR;
    return z.object({
        date: dateSchema.refine(
            (date) => dayjs(date).year() >= minYear,
            t('falls.beforeBirth', { birthYear: minYear }),
        ),
        isInjurious: z
            .boolean()
            .nullable()
            .pipe(z.boolean(t('falls.injuryRequired'))),
        note: createNoteSchema(t('falls.note')),
    });
}
