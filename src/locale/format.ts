import dayjs from 'dayjs';

import type { Metric } from '@/analysis/module';
import { roundToDecimals } from '@/analysis/risk';

import { t } from '.';

const SEPARATOR = ' · ';

/** Joins the parts that are present. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(SEPARATOR);
}

export function capitalizeText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A no-break space keeps the unit with its number. */
export function appendUnit(number: string | number, unit: string): string {
    return unit === '' ? String(number) : `${number}\u00a0${unit}`;
}

export function getUnit(metric: Metric): string {
    return t(`units.${metric.unit}`);
}

export function formatNumber(value: number, metric: Metric): string {
    return roundToDecimals(value, metric.decimals).toFixed(metric.decimals);
}

export function formatMetric(value: number, metric: Metric): string {
    return appendUnit(formatNumber(value, metric), getUnit(metric));
}

export function formatSeconds(durationS: number): string {
    return appendUnit(durationS.toFixed(2), t('units.s'));
}

/** m:ss */
export function formatClock(durationS: number): string {
    return `${Math.floor(durationS / 60)}:${String(Math.floor(durationS % 60)).padStart(2, '0')}`;
}

export function formatFileSize(sizeBytes: number): string {
    return sizeBytes < 1e6
        ? appendUnit(Math.ceil(sizeBytes / 1e3), t('units.kilobytes'))
        : appendUnit((sizeBytes / 1e6).toFixed(1), t('units.megabytes'));
}

/** With its year, for text that is read later. */
export function formatFullDate(time: string | Date): string {
    return dayjs(time).format('D MMM YYYY');
}

/** "today", "yesterday", "6 Jan" or "18 Dec 2026". */
export function formatDate(time: string): string {
    const [date, now] = [dayjs(time), dayjs()];
    if (date.isSame(now, 'day')) {
        return t('common.today');
    }
    if (date.isSame(now.subtract(1, 'day'), 'day')) {
        return t('common.yesterday');
    }
    return date.isSame(now, 'year') ? date.format('D MMM') : formatFullDate(time);
}

export function formatDateTime(time: string): string {
    return `${capitalizeText(formatDate(time))}, ${dayjs(time).format('HH:mm')}`;
}

/** One line of at most `maxLength` characters, and an ellipsis if anything was cut. */
export function shortenText(text: string, maxLength: number): string {
    const characters = Array.from(text.replace(/\s+/g, ' ').trim());
    return characters.slice(0, maxLength).join('') + (characters.length > maxLength ? '…' : '');
}
