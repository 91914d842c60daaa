import FileClock from 'lucide-react-native/icons/file-clock';

import { PillButton } from '@/components/buttons/pill-button';
import { Notice } from '@/components/feedback/notice';
import { StateView } from '@/components/feedback/state-view';
import { TaskProgress } from '@/components/feedback/task-progress';
import { Screen } from '@/components/layout/screen';
import { askConfirmation } from '@/hooks/ask-confirmation';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { describeFailure, describeParams } from '@/locale/describe-result';
import { formatClock, formatDateTime } from '@/locale/format';
import type { Draft } from '@/recording/drafts';

import { MODULE_VIEWS } from '../modules';
import { ActivityHeader } from './activity-header';
import { LiveBody } from './live-screen';
import { SaveStep } from './save-step';
import { UnsavedOutcome } from './unsaved-outcome';
import { useDraftReview } from './use-draft-review';

interface ReviewScreenProps {
    draft: Draft;
    subjectCode: string;
    /** Runs the test again. Omitted for a draft that was recovered from its file. */
    onRetry?: () => void;
}

export function ReviewScreen({ draft, subjectCode, onRetry }: ReviewScreenProps) {
    const { moduleId, capture } = draft;
    const isRecovered = onRetry === undefined;
    const { dialogs } = useServices();
    const review = useDraftReview(draft, isRecovered);
    const { state, save } = review;

    if (state.step === 'invalid') {
        return (
            <UnsavedOutcome
                title={t(`failures.${state.reason}.title`)}
                message={describeFailure(moduleId, state.reason, {})}
                onRetry={onRetry}
            />
        );
    }

    const confirmDiscard = async () => {
        if (await askConfirmation(dialogs, t('review.confirmDiscard', { returnObjects: true }))) {
            review.discard.run();
        }
    };

    const renderFooter = () => {
        if (state.step === 'paused') {
            return <PillButton label={t('review.resume')} onPress={review.startComputation} />;
        }
        // A trial of a sequence saves itself, and shows the sheet only if that fails.
        if (state.step === 'ready' && (!draft.sequenceId || save.errorMessage)) {
            return (
                <SaveStep
                    draft={state.evaluated}
                    subjectCode={subjectCode}
                    isSaving={save.isRunning}
                    errorMessage={save.errorMessage}
                    onSave={(fileName) => save.run({ evaluated: state.evaluated, fileName })}
                    onDiscard={confirmDiscard}
                />
            );
        }
        return (
            <TaskProgress
                label={t('review.computing')}
                progress={
                    state.step === 'computing' ? state.progress : Number(state.step === 'ready')
                }
                onCancel={state.step === 'computing' ? review.cancelComputation : undefined}
            />
        );
    };

    // Where the phone detects the end, the measured time is shorter than the recording.
    const measuredS = state.step === 'ready' ? state.evaluated.evaluation.results.durationS : null;
    const durationS = typeof measuredS === 'number' ? measuredS : capture.endS;
    const time =
        MODULE_VIEWS[moduleId].recording?.timer === 'countdown'
            ? { value: formatClock(durationS), unit: '' }
            : { value: durationS.toFixed(2), unit: t('units.s') };

    return (
        <Screen
            header={
                <ActivityHeader
                    subjectCode={subjectCode}
                    moduleId={moduleId}
                    time={time}
                    description={describeParams(capture.params)}
                />
            }
            footer={renderFooter()}
        >
            {state.step !== 'storing' && !review.isStored && (
                <Notice isError message={t('review.memoryOnly')} />
            )}
            {state.step === 'paused' && (
                <Notice
                    isError={state.hasFailed}
                    message={t(state.hasFailed ? 'review.failed' : 'review.paused')}
                />
            )}
            {isRecovered ? (
                <StateView
                    icon={FileClock}
                    title={t('review.recovered.title')}
                    message={t('review.recovered.message', {
                        date: formatDateTime(draft.startedAt),
                    })}
                />
            ) : (
                <LiveBody moduleId={moduleId} />
            )}
        </Screen>
    );
}
