import { computeChanges } from '@/analysis/history/change';
import type { Assessment } from '@/crud/assessments';
import type { SubjectRecord } from '@/crud/subject-record';
import type { Database } from '@/db/database';
import { t } from '@/locale';
import { describeChange, describeOverallRisk } from '@/locale/describe-history';
import { describeConditions, describeOutcome } from '@/locale/describe-result';
import { formatFullDate, joinParts } from '@/locale/format';

import { listLatestResults } from './latest-results';

function formatResultLine(assessment: Assessment, record: SubjectRecord): string {
    const { moduleId, riskLevel, startedAt, qualityFlags } = assessment;
    const [sinceBaseline] = computeChanges(record.history, assessment).map((change) =>
        describeChange(change, formatFullDate),
    );
    const details = joinParts(
        describeOutcome(assessment),
        riskLevel && t('report.risk', { level: t(`levels.${riskLevel}`) }),
        formatFullDate(startedAt),
        describeConditions(assessment),
        sinceBaseline && `${sinceBaseline.title} (${sinceBaseline.verdict.toLowerCase()})`,
        ...qualityFlags.map((flag) => t(`qualityFlags.${flag}`)),
    );
    return `${t(`modules.${moduleId}.title`)}: ${details}`;
}

/** A few lines to paste into a health record. */
export function formatPlainSummary(database: Database, record: SubjectRecord): string {
    const { level, reasons, fallCount } = describeOverallRisk(record, formatFullDate);
    return [
        t('report.summaryTitle', { code: record.subject.code, date: formatFullDate(new Date()) }),
        `${t('overall.title')}: ${t(`levels.${level}`)} (${reasons.map(({ finding, date }) => joinParts(finding, date)).join('; ')})`,
        fallCount,
        ...listLatestResults(database, record).map((assessment) =>
            formatResultLine(assessment, record),
        ),
        t('result.provisional'),
    ]
        .join('\n')
        .replaceAll('\u00a0', ' ');
}
