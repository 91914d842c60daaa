import { router } from 'expo-router';
import { useState } from 'react';

import { SEQUENCE_TRIAL_DURATION_S } from '@/analysis/history/balance-sequence';
import { posturalModule } from '@/analysis/modules/postural';
import type { Stance } from '@/analysis/sway/stance';
import { PillButton } from '@/components/buttons/pill-button';
import { Notice } from '@/components/feedback/notice';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { SubjectGate } from '@/components/feedback/subject-gate';
import { Screen } from '@/components/layout/screen';
import { Card } from '@/components/primitives/card';
import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { SubjectRecord } from '@/crud/subject-record';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locale';
import { describeFailure } from '@/locale/describe-result';
import { formatDateTime } from '@/locale/format';
import { requestRecording } from '@/stores/recording';

import { RestNotice } from './rest-notice';
import { describeCondition, TrialList } from './trial-list';
import { useSequence } from './use-sequence';
import { SoundOffNotice } from '../setup/guidance';
import { MotionAccessGate } from '../setup/motion-access-gate';
import { PlacementCard } from '../setup/placement-card';

function Instructions({ stance }: { stance: Stance }) {
    return (
        <Card>
            <Text variant="heading" role="heading">
                {describeCondition(stance)}
            </Text>
            <Text color="muted">
                {t('sequence.instructions', {
                    surface: t(`sequence.surface.${stance.surface}`),
                    eyes: t(`sequence.eyes.${stance.eyes}`),
                    durationS: SEQUENCE_TRIAL_DURATION_S,
                })}
            </Text>
        </Card>
    );
}

function SequenceGuide({ record: { subject, history } }: { record: SubjectRecord }) {
    const sequence = useSequence(history);
    const { sequenceId, trials, currentIndex } = sequence;
    const [sampleRateHz] = useSetting('sampleRateHz');
    const [initialEntryId] = useState(history.at(0)?.id);
    const stance = currentIndex >= 0 ? trials[currentIndex].stance : null;
    const latestTrial = history.find((entry) => entry.sequenceId === sequenceId);
    const earlierTrial = history.find(
        (entry) => entry.sequenceId && entry.sequenceId !== sequenceId,
    );
    const position = stance
        ? t('sequence.position', { number: currentIndex + 1, total: trials.length })
        : t('sequence.finished');
    const getSummaryPath = (id: string | null) => `/subjects/${subject.id}/sequences/${id}`;

    const startTrial = () => {
        const params = { ...stance, durationS: SEQUENCE_TRIAL_DURATION_S, sampleRateHz };
        const request = {
            subjectId: subject.id,
            subjectCode: subject.code,
            moduleId: posturalModule.id,
            params,
            sequenceId,
        };
        if (requestRecording(request)) {
            router.push('/recording');
        }
    };

    const footer = stance ? (
        <Row gap={2}>
            <PillButton
                variant="secondary"
                label={t('sequence.skip')}
                onPress={sequence.skipTrial}
            />
            <Column fill>
                <PillButton label={t('sequence.start')} onPress={startTrial} />
            </Column>
        </Row>
    ) : (
        <PillButton
            label={t('sequence.showSummary')}
            disabled={!latestTrial}
            onPress={() => router.replace(getSummaryPath(sequenceId))}
        />
    );

    return (
        <Screen
            caption={subject.code}
            title={t('sequence.name')}
            subtitle={position}
            footer={footer}
        >
            <ProgressBar label={position} progress={stance ? currentIndex / trials.length : 1} />
            {latestTrial?.failureReason && (
                <Notice
                    isError
                    message={describeFailure(posturalModule.id, latestTrial.failureReason, {})}
                />
            )}
            {stance &&
                latestTrial &&
                !latestTrial.failureReason &&
                latestTrial.id !== initialEntryId && <RestNotice key={latestTrial.id} />}
            {stance && <Instructions stance={stance} />}
            {stance && <SoundOffNotice />}
            {stance && <PlacementCard moduleId={posturalModule.id} placement="lowerBack" />}
            <TrialList {...sequence} onRepeat={sequence.repeatTrial} />
            <Group>
                {latestTrial && (
                    <ListRow title={t('sequence.startNew')} onPress={sequence.restart} />
                )}
                {earlierTrial && (
                    <ListRow
                        title={t('sequence.lastSummary')}
                        subtitle={formatDateTime(earlierTrial.startedAt)}
                        onPress={() => router.navigate(getSummaryPath(earlierTrial.sequenceId))}
                    />
                )}
            </Group>
        </Screen>
    );
}

export function SequenceScreen() {
    return (
        <MotionAccessGate title={t('sequence.name')}>
            <SubjectGate>{(record) => <SequenceGuide record={record} />}</SubjectGate>
        </MotionAccessGate>
    );
}
