import { z } from 'zod';

import { parseDecimal } from '@/analysis/decimal';
import { roundToDecimals } from '@/analysis/risk';
import { t } from '@/locale';
import { appendUnit } from '@/locale/format';

export interface NumberRange {
    min: number;
    max: number;
}

interface NumberRule extends NumberRange {
    /** Names the field in its error messages. */
    label: string;
    decimals: number;
    unit?: string;
}

const MAX_NOTE_LENGTH = 2000;

function findNumberProblem(value: number, rule: NumberRule): string | null {
    const { label, min, max, decimals, unit = '' } = rule;
    if (!(value >= min && value <= max)) {
        return t('validation.numberRange', { label, min, max: appendUnit(max, unit) });
    }
    if (roundToDecimals(value, decimals) !== value) {
        return decimals === 0
            ? t('validation.wholeNumber', { label })
            : t('validation.decimals', { label, count: decimals });
    }
    return null;
}

/** Text to a number within a range. `1,5` is read as `1.5`. */
export function createNumberSchema(rule: NumberRule) {
    return z.string().transform((text, context) => {
        const value = parseDecimal(text);
        const message = findNumberProblem(value, rule);
        if (message) {
            context.addIssue({ code: 'custom', message });
            return z.NEVER;
        }
        return value;
    });
}

/** As `createNumberSchema`, with blank text giving null. */
export function createOptionalNumberSchema(rule: NumberRule) {
    return z
        .string()
        .transform((text): string | null => text.trim() || null)
        .pipe(createNumberSchema(rule).nullable());
}

export function createTextSchema(label: string, maxLength: number) {
    return z.string().trim().max(maxLength, t('validation.tooLong', { label, maxLength }));
}

export function createNoteSchema(label: string) {
    return createTextSchema(label, MAX_NOTE_LENGTH);
}
