import { router, useLocalSearchParams } from 'expo-router';

import { listTrials } from '@/analysis/history/balance-sequence';
import type { Trial } from '@/analysis/history/balance-sequence';
import { isMeasured } from '@/analysis/history/entry';
import { getMetricValue } from '@/analysis/module';
import { SWAY_AREA_METRIC } from '@/analysis/modules/postural';
import { computeSway } from '@/analysis/sway/sway';
import type { Sway } from '@/analysis/sway/sway';
import { drawStabilogram, getStabilogramRadius } from '@/charts/stabilogram';
import { Chart } from '@/components/charts/chart';
import { QueryGate } from '@/components/feedback/query-gate';
import { Screen } from '@/components/layout/screen';
import { Footnote } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { Tile, TileGrid } from '@/components/primitives/tiles';
import { findAssessment } from '@/crud/assessments';
import { findSubjectRecord } from '@/crud/subject-record';
import type { AppServices } from '@/db/database';
import { loadSignal } from '@/export/load-signal';
import { getResultPath } from '@/hooks/navigation';
import { useStoredQuery } from '@/hooks/use-stored-query';
import { t } from '@/locale';
import { formatDateTime, formatMetric, joinParts } from '@/locale/format';

import { describeCondition, describeTrialOutcome } from './trial-list';

interface TrialSummary extends Trial {
    areaM2ps4: number | null;
    sway: Sway | null;
}

async function loadTrial(
    { database, documents }: AppServices,
    trial: Trial,
): Promise<TrialSummary> {
    const assessment =
        trial.entry && isMeasured(trial.entry) && findAssessment(database, trial.entry.id);
    if (!assessment) {
        return { ...trial, areaM2ps4: null, sway: null };
    }
    // Without its file a trial has no stabilogram, but its stored area still stands.
    const signal = await loadSignal(documents, assessment.filePath).catch(() => null);
    return {
        ...trial,
        areaM2ps4: getMetricValue(assessment.results, SWAY_AREA_METRIC),
        sway: signal && computeSway(signal),
    };
}

async function loadSummary(services: AppServices, subjectId: string, sequenceId: string) {
    const record = findSubjectRecord(services.database, subjectId);
    const firstEntry = record?.history.findLast((entry) => entry.sequenceId === sequenceId);
    if (!record || !firstEntry) {
        return null;
    }
    const trials = await Promise.all(
        listTrials(record.history, sequenceId).map((trial) => loadTrial(services, trial)),
    );
    const radiusMps2 = getStabilogramRadius(trials.flatMap(({ sway }) => sway ?? []));
    return {
        subjectCode: record.subject.code,
        startedAt: firstEntry.startedAt,
        trials,
        radiusMps2,
    };
}

interface TrialTileProps {
    trial: TrialSummary;
    reference: TrialSummary;
    radiusMps2: number;
}

function TrialTile({ trial, reference, radiusMps2 }: TrialTileProps) {
    const { entry, areaM2ps4, sway } = trial;
    const condition = describeCondition(trial.stance);
    const ratio =
        areaM2ps4 &&
        reference.areaM2ps4 &&
        t('sequence.ratio', { ratio: (areaM2ps4 / reference.areaM2ps4).toFixed(1) });
    const headline =
        areaM2ps4 === null ? describeTrialOutcome(trial) : ratio || t('sequence.noRatio');
    const area = areaM2ps4 !== null && formatMetric(areaM2ps4, SWAY_AREA_METRIC);

    return (
        <Tile
            label={joinParts(condition, headline, area)}
            onPress={entry && (() => router.navigate(getResultPath(entry.id)))}
        >
            <Text variant="label" color="muted">
                {condition}
            </Text>
            <Chart
                summary={t('modules.postural.stabilogramSummary')}
                draw={(width) => drawStabilogram(sway, width, { radiusMps2 })}
            />
            <Text variant={ratio ? 'value' : 'strong'}>{headline}</Text>
            <Text variant="detail" color="muted">
                {area || ' '}
            </Text>
        </Tile>
    );
}

export function SequenceSummaryScreen() {
    const { subjectId, sequenceId } = useLocalSearchParams<{
        subjectId: string;
        sequenceId: string;
    }>();
    const query = useStoredQuery(['sequence', sequenceId], (services) =>
        loadSummary(services, subjectId, sequenceId),
    );
    return (
        <QueryGate query={query}>
            {({ subjectCode, startedAt, trials, radiusMps2 }) => (
                <Screen
                    caption={joinParts(subjectCode, formatDateTime(startedAt))}
                    title={t('sequence.name')}
                    subtitle={t('sequence.summarySubtitle')}
                >
                    <TileGrid>
                        {trials.map((trial, index) => (
                            <TrialTile
                                key={index}
                                trial={trial}
                                reference={trials[0]}
                                radiusMps2={radiusMps2}
                            />
                        ))}
                    </TileGrid>
                    <Footnote>{t('sequence.explanation', { radiusMps2 })}</Footnote>
                </Screen>
            )}
        </QueryGate>
    );
}
