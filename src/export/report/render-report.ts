import { findNorm } from '@/analysis/history/norms';
import { posturalModule } from '@/analysis/modules/postural';
import { computeSway } from '@/analysis/sway/sway';
import { drawStabilogram } from '@/charts/stabilogram';
import type { Assessment } from '@/crud/assessments';
import type { SubjectRecord } from '@/crud/subject-record';
import type { AppServices } from '@/db/database';
import { t } from '@/locale';
import { describeNorm, describeOverallRisk, describeSubject } from '@/locale/describe-history';
import { describeParams } from '@/locale/describe-result';
import { formatFullDate, joinParts, shortenText } from '@/locale/format';
import type { FileStore } from '@/services/types';

import { loadSignal } from '../load-signal';
import { html, renderDrawing } from './html';
import { listLatestResults } from './latest-results';
import { renderResultSection } from './result-section';
import { REPORT_STYLES } from './styles';

// These limits keep the report within two pages.
const MAX_FALL_COUNT = 6;
const MAX_FALL_NOTE_LENGTH = 90;
const STABILOGRAM_WIDTH = 290;

async function renderStabilogram(documents: FileStore, assessments: Assessment[]) {
    const postural = assessments.find(
        ({ moduleId, primaryValue }) => moduleId === posturalModule.id && primaryValue !== null,
    );
    // A missing file costs the report its stabilogram, and nothing else.
    const signal = postural && (await loadSignal(documents, postural.filePath).catch(() => null));
    return (
        signal &&
        html`<div class="stabilogram">
            <h2>${t('modules.postural.stabilogram')} (${t('units.mps2')})</h2>
            <p class="muted">
                ${joinParts(formatFullDate(postural.startedAt), describeParams(postural.params))}
            </p>
            ${renderDrawing(drawStabilogram(computeSway(signal), STABILOGRAM_WIDTH))}
        </div>`
    );
}

function renderFalls({ falls }: SubjectRecord) {
    const rows = falls.slice(0, MAX_FALL_COUNT).map(({ date, isInjurious, note }) => {
        const details = joinParts(
            t(isInjurious ? 'falls.injured' : 'falls.notInjured'),
            shortenText(note, MAX_FALL_NOTE_LENGTH),
        );
        return html`<p><b>${formatFullDate(date)}</b> ${details}</p>`;
    });
    return html`<div class="fill">
        <h2>${t('falls.title')}</h2>
        ${rows.length > 0 ? rows : html`<p>${t('falls.empty.title')}</p>`}
        ${falls.length > rows.length && html`<p>${t('report.moreFalls', { count: falls.length - rows.length })}</p>`}
    </div>`;
}

function renderMethods({ subject }: SubjectRecord, assessments: Assessment[]) {
    const methods = assessments.map(
        ({ moduleId }) =>
            html`<p>
                <b>${t(`modules.${moduleId}.title`)}.</b> ${t(`modules.${moduleId}.method`)}
                ${t(`modules.${moduleId}.meaning`)}
            </p>`,
    );
    const norms = assessments
        .flatMap((assessment) => findNorm(assessment, subject) ?? [])
        .map((norm) => html`<p><b>${describeNorm(norm)}.</b> ${t('progress.norm.source')}</p>`);
    return html`<section class="methods">
        <h2>${t('report.methods')}</h2>
        ${methods}${norms}
        <p>
            <b>${t('settings.about.scoreTitle')}.</b> ${t('settings.about.score')}
            ${t('falls.rule')}
        </p>
        <p><b>${t('report.disclaimer')}</b></p>
        <p class="muted">
            ${t('report.summaryTitle', { code: subject.code, date: formatFullDate(new Date()) })}
        </p>
    </section>`;
}

/** The clinical report of one subject, as a self-contained HTML page for printing. */
export async function renderReport(
    { database, documents, system }: Pick<AppServices, 'database' | 'documents' | 'system'>,
    record: SubjectRecord,
): Promise<string> {
    const assessments = listLatestResults(database, record);
    const { level, reasons, fallCount } = describeOverallRisk(record, formatFullDate);
    const generated = t('report.generated', {
        date: formatFullDate(new Date()),
        appVersion: system.appVersion,
    });

    return html`<!doctype html>
        <html lang="en">
            <head>
                <meta charset="utf-8" />
                <title>${t('report.title')}</title>
                ${REPORT_STYLES}
            </head>
            <body>
                <p class="muted">${joinParts(t('report.title'), generated)}</p>
                <h1>${record.subject.code}</h1>
                <p>${describeSubject(record.subject)}</p>
                <section class="columns overall">
                    <div>
                        <p>${t('overall.title')}</p>
                        <p class="value">${t(`levels.${level}`)}</p>
                        <p class="muted">${fallCount}</p>
                    </div>
                    <div class="fill">
                        ${reasons.map(({ finding, date }) => html`<p>${joinParts(finding, date)}</p>`)}
                    </div>
                </section>
                <h2>${t('report.latestResults')}</h2>
                ${assessments.map((assessment) => renderResultSection(database, record, assessment))}
                <p class="muted">
                    ${t(assessments.length > 0 ? 'report.legend' : 'report.noResults')}
                </p>
                <section class="columns">
                    ${await renderStabilogram(documents, assessments)}${renderFalls(record)}
                </section>
                ${renderMethods(record, assessments)}
            </body>
        </html>`.source;
}
