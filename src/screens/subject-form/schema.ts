import { z } from 'zod';

import { SEXES } from '@/analysis/history/norms';
import {
    createNoteSchema,
    createOptionalNumberSchema,
    createTextSchema,
} from '@/components/forms/schemas';
import { t } from '@/locale';

const MAX_CODE_LENGTH = 40;
const MAX_AGE_YEARS = 125;
const HEIGHT_RANGE_CM = { min: 50, max: 250 };

/** Control characters, line separators, the zero-width space and the byte order mark. */
const INVISIBLE_CHARACTER = /[\p{Cc}\u2028\u2029\u200b\ufeff]/u;

export function createSubjectSchema(isCodeUsed: (code: string) => boolean) {
    const currentYear = new Date().getFullYear();
    return z.object({
        code: createTextSchema(t('subjectForm.code'), MAX_CODE_LENGTH)
            .min(1, t('subjectForm.codeRequired'))
            .refine((code) => !INVISIBLE_CHARACTER.test(code), t('subjectForm.codeInvalid'))
            .refine((code) => !isCodeUsed(code), t('subjectForm.codeUsed')),
        birthYear: createOptionalNumberSchema({
            label: t('subjectForm.birthYear'),
            min: currentYear - MAX_AGE_YEARS,
            max: currentYear,
            decimals: 0,
        }),
        sex: z.enum(SEXES).nullable(),
        heightCm: createOptionalNumberSchema({
            ...HEIGHT_RANGE_CM,
            label: t('subjectForm.height'),
            unit: t('units.cm'),
            decimals: 1,
        }),
        notes: createNoteSchema(t('subjectForm.notes')),
    });
}
