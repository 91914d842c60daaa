import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getMetricValue } from '@/analysis/module';
import { getModule } from '@/analysis/modules';
import { PillButton } from '@/components/buttons/pill-button';
import { Notice } from '@/components/feedback/notice';
import { TextField } from '@/components/forms/fields';
import { Sheet } from '@/components/overlays/sheet';
import { proposeFileName } from '@/export/file-name';
import { t } from '@/locale';
import { describeFailure, describeOutcome } from '@/locale/describe-result';
import { joinParts } from '@/locale/format';
import type { EvaluatedDraft } from '@/recording/evaluate-draft';

import { fileNameSchema } from './file-name-schema';

interface SaveStepProps {
    draft: EvaluatedDraft;
    subjectCode: string;
    isSaving: boolean;
    errorMessage: string | null;
    onSave: (fileName: string) => void;
    onDiscard: () => void;
}

const formSchema = z.object({ fileName: fileNameSchema });

/** The Save sheet, and the button that brings it back after it was swiped away. */
export function SaveStep({
    draft,
    subjectCode,
    isSaving,
    errorMessage,
    onSave,
    onDiscard,
}: SaveStepProps) {
    const { moduleId, startedAt, capture, evaluation } = draft;
    const { failureReason, results } = evaluation;
    const [isOpen, setIsOpen] = useState(true);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { fileName: proposeFileName(subjectCode, moduleId, startedAt) },
    });
    const submitForm = handleSubmit(({ fileName }) => onSave(fileName));

    if (!isOpen) {
        return <PillButton label={t('review.title')} onPress={() => setIsOpen(true)} />;
    }

    const primaryValue = getMetricValue(results, getModule(moduleId).primaryMetric);
    return (
        <Sheet
            title={t('review.title')}
            subtitle={joinParts(
                t(`modules.${moduleId}.name`),
                describeOutcome({ moduleId, primaryValue, failureReason }),
                t('review.sampleCount', { count: capture.samples.t.length }),
            )}
            isLocked={isSaving}
            onClose={() => setIsOpen(false)}
        >
            {failureReason && (
                <Notice message={describeFailure(moduleId, failureReason, results)} />
            )}
            {evaluation.qualityFlags.map((flag) => (
                <Notice key={flag} message={t(`qualityFlags.${flag}`)} />
            ))}
            <TextField
                isInSheet
                control={control}
                name="fileName"
                label={t('review.fileName')}
                hint={t('review.fileNameHint')}
                unit=".csv"
                autoCapitalize="none"
                autoCorrect={false}
                onSubmitEditing={submitForm}
            />
            {errorMessage && <Notice isError message={`${errorMessage} ${t('review.kept')}`} />}
            <PillButton label={t('common.save')} isBusy={isSaving} onPress={submitForm} />
            <PillButton
                variant="destructive"
                size="small"
                label={t('common.discard')}
                disabled={isSaving}
                onPress={onDiscard}
            />
        </Sheet>
    );
}
