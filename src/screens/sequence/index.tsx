import { router } from 'expo-router';
import { useState } from 'react';

import { SEQUENCE_TRIAL_DURATION_S } from '@/analysis/history/balance-sequence';
import { posturalModule } from '@/analysis/modules/postural';
import type { Stance } from '@/analysis/sway/stance';
import { PillButton } from '@/components/buttons/pill-button';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { SubjectGate } from '@/components/feedback/subject-gate';
import { Screen } from '@/components/layout/screen';
import { Card } from '@/components/primitives/card';
import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { SubjectRecord } from '@/crud/subject-record';
import { getSubjectPath, goBack } from '@/hooks/navigation';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locale';
import { formatDateTime } from '@/locale/format';
import { requestRecording } from '@/stores/recording';

import { describeCondition, TrialList } from './trial-list';
import { TrialNotice } from './trial-notice';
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
    const earlierSequenceId = earlierTrial?.sequenceId;
    const position = stance
        ? t('sequence.position', { number: currentIndex + 1, total: trials.length })
        : t('sequence.finished');
    const getSummaryPath = (id: string) => getSubjectPath(subject.id, 'sequences', id);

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

    const showSummary = () => {
        sequence.finishSequence();
        router.replace(getSummaryPath(sequenceId));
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
            label={t(latestTrial ? 'sequence.showSummary' : 'common.done')}
            onPress={latestTrial ? showSummary : goBack}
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
            {latestTrial && (stance || latestTrial.failureReason) && (
                <TrialNotice entry={latestTrial} isResumed={latestTrial.id === initialEntryId} />
            )}
            {stance && <Instructions stance={stance} />}
            {stance && <SoundOffNotice />}
            {stance && <PlacementCard moduleId={posturalModule.id} placement="lowerBack" />}
            <TrialList {...sequence} onRepeat={sequence.repeatTrial} />
            <Group>
                {latestTrial && (
                    <ListRow title={t('sequence.startNew')} onPress={sequence.restartSequence} />
                )}
                {earlierSequenceId && (
                    <ListRow
                        title={t('sequence.lastSummary')}
                        subtitle={formatDateTime(earlierTrial.startedAt)}
                        onPress={() => router.navigate(getSummaryPath(earlierSequenceId))}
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
