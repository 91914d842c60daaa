import dayjs from 'dayjs';

import { computeChanges, listLatestPerSeries } from '@/analysis/history/change';
import type { Change } from '@/analysis/history/change';
import { isOutdated } from '@/analysis/history/overall-risk';
import { getMetricValue } from '@/analysis/module';
import { getModule } from '@/analysis/modules';
import { drawGaugeBands, drawGaugeMarker, getGaugeReading } from '@/charts/gauge';
import { drawTrendChart } from '@/charts/trend-chart';
import type { Assessment } from '@/crud/assessments';
import type { SubjectRecord } from '@/crud/subject-record';
import type { Database } from '@/db/database';
import { t } from '@/locale';
import { describeChange } from '@/locale/describe-history';
import {
    describeConditions,
    describeInterpretation,
    describeOutcome,
    describeSeries,
    getMetricLabel,
} from '@/locale/describe-result';
import { formatFullDate, formatMetric, joinParts, shortenText } from '@/locale/format';

import { buildTrend } from '../build-trend';
import { html, renderDrawing } from './html';

const GAUGE_WIDTH = 200;
const TREND_SIZE = { width: 330, height: 135 };
const MAX_NOTE_LENGTH = 160;
const MAX_OTHER_RESULT_COUNT = 3;

function renderGauge(assessment: Assessment) {
    const reading = getGaugeReading(assessment);
    if (!reading) {
        return html`<b>${t('report.noRisk')}</b>`;
    }
    const bands = drawGaugeBands(reading, GAUGE_WIDTH);
    const shapes = [...bands.shapes, ...drawGaugeMarker(reading.score, GAUGE_WIDTH).shapes];
    return html`${renderDrawing({ ...bands, shapes })}
        <p class="value">${Math.round(reading.score)}</p>
        <b>${t('report.risk', { level: t(`levels.${reading.level}`) })}</b>`;
}

function describeSecondaryMetrics({ moduleId, results }: Assessment): string {
    return joinParts(
        ...getModule(moduleId).secondaryMetrics.map((metric) => {
            const value = getMetricValue(results, metric);
            return (
                value !== null &&
                `${getMetricLabel(moduleId, metric)} ${formatMetric(value, metric)}`
            );
        }),
    );
}

function renderChange(change: Change) {
    const { title, verdict } = describeChange(change, formatFullDate);
    const isPlainDifference = change.verdict === 'unrated' && !change.hasDifferentAid;
    return html`<p>${isPlainDifference ? title : `${title}: ${verdict.toLowerCase()}`}</p>`;
}

/** The module's other stances or distances of that day, and any later test that failed. */
function describeOtherResults(
    { history }: SubjectRecord,
    { id, moduleId, startedAt }: Assessment,
): string[] {
    return listLatestPerSeries(history, moduleId)
        .filter((entry) => entry.id !== id && !dayjs(entry.startedAt).isBefore(startedAt, 'day'))
        .slice(0, MAX_OTHER_RESULT_COUNT)
        .map((entry) =>
            t('report.otherResult', {
                result: joinParts(
                    describeSeries(entry),
                    describeOutcome(entry),
                    entry.riskLevel && t(`levels.${entry.riskLevel}`),
                    !dayjs(entry.startedAt).isSame(startedAt, 'day') &&
                        formatFullDate(entry.startedAt),
                ),
            }),
        );
}

/** One module: its gauge, its latest result in words, and its trend. */
export function renderResultSection(
    database: Database,
    record: SubjectRecord,
    assessment: Assessment,
) {
    const { moduleId, startedAt, primaryValue, qualityFlags, note } = assessment;
    const metricLabel = getMetricLabel(moduleId, getModule(moduleId).primaryMetric);
    const trend = buildTrend(database, record, assessment);
    const interpretation = describeInterpretation(assessment);
    const headline = primaryValue === null ? interpretation : `${metricLabel}: ${interpretation}`;
    const context = joinParts(
        formatFullDate(startedAt),
        isOutdated(assessment, new Date()) && t('overall.outdated'),
        describeConditions(assessment),
    );

    const remarks = [
        ...qualityFlags.map((flag) => t(`qualityFlags.${flag}`)),
        note && `${t('result.note')}: ${shortenText(note, MAX_NOTE_LENGTH)}`,
    ];

    return html`<section class="result">
        <div class="columns">
            <div class="gauge">${renderGauge(assessment)}</div>
            <div class="fill">
                <h3>${t(`modules.${moduleId}.title`)}</h3>
                <p class="muted">${context}</p>
                <p><b>${headline}</b></p>
                <p class="muted">${describeSecondaryMetrics(assessment)}</p>
                ${computeChanges(record.history, assessment).map(renderChange)}
                ${describeOtherResults(record, assessment).map((line) => html`<p>${line}</p>`)}
            </div>
            <div class="trend">
                ${trend && renderDrawing(drawTrendChart(trend, TREND_SIZE.width, TREND_SIZE.height))}
            </div>
        </div>
        <p><i>${remarks.join(' ')}</i></p>
    </section>`;
}
