import dayjs from 'dayjs';

export const MAX_FILE_NAME_LENGTH = 60;
export const INVALID_FILE_NAME_CHARACTER = /[^A-Za-z0-9_-]/u;

/** Reduces any subject code to characters that a file name may hold. */
function sanitizeCode(subjectCode: string): string {
    const parts = subjectCode
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .split(INVALID_FILE_NAME_CHARACTER);
    return parts.filter(Boolean).join('-').replace(/^-+/, '') || 'subject';
}

/** `<subjectCode>_<label>_<yyyyMMdd-HHmmss>` in local time, with the code shortened to fit. */
export function proposeFileName(subjectCode: string, label: string, time: string | Date): string {
    const suffix = `_${label}_${dayjs(time).format('YYYYMMDD-HHmmss')}`;
    return sanitizeCode(subjectCode).slice(0, MAX_FILE_NAME_LENGTH - suffix.length) + suffix;
}

/** Appends `-2`, `-3`, ... until `isUsed` is false, shortening the name to stay within the limit. */
export function findUnusedFileName(fileName: string, isUsed: (name: string) => boolean): string {
    let candidate = fileName;
    for (let copyNumber = 2; isUsed(candidate); copyNumber++) {
        const suffix = `-${copyNumber}`;
        candidate = fileName.slice(0, MAX_FILE_NAME_LENGTH - suffix.length) + suffix;
    }
    return candidate;
}
