import { z } from 'zod';

import { INVALID_FILE_NAME_CHARACTER, MAX_FILE_NAME_LENGTH } from '@/export/file-name';
import { t } from '@/locale';

function findProblem(fileName: string): string | null {
    const [character] = INVALID_FILE_NAME_CHARACTER.exec(fileName) ?? [];
    if (character !== undefined) {
        return /\s/.test(character)
            ? t('review.fileNameSpace')
            : t('review.fileNameCharacter', { character });
    }
    if (fileName.length > MAX_FILE_NAME_LENGTH) {
        return t('validation.tooLong', {
            label: t('review.fileName'),
            maxLength: MAX_FILE_NAME_LENGTH,
        });
    }
    return fileName === '' ? t('review.fileNameRequired') : null;
}

/** Surrounding spaces and a typed extension are dropped, since the app adds `.csv` itself. */
export const fileNameSchema = z
    .string()
    .transform((text) => text.trim().replace(/\.csv$/i, ''))
    .superRefine((fileName, context) => {
        const message = findProblem(fileName);
        if (message) {
            context.addIssue({ code: 'custom', message });
        }
    });
