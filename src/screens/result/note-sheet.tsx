import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { PillButton } from '@/components/buttons/pill-button';
import { TextField } from '@/components/forms/fields';
import { createNoteSchema } from '@/components/forms/schemas';
import { Sheet } from '@/components/overlays/sheet';
import { updateAssessmentNote } from '@/crud/assessments';
import type { Assessment } from '@/crud/assessments';
import { confirmDiscardChanges } from '@/hooks/ask-confirmation';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

const formSchema = z.object({ note: createNoteSchema(t('result.note')) });

export function NoteSheet({
    assessment,
    onClose,
}: {
    assessment: Assessment;
    onClose: () => void;
}) {
    const { database, dialogs } = useServices();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { note: assessment.note },
    });
    const save = useAction(
        (_, { note }: { note: string }) => updateAssessmentNote(database, assessment.id, note),
        {
            onSuccess: onClose,
        },
    );

    const cancelEdit = async () => {
        if (!formState.isDirty || (await confirmDiscardChanges(dialogs))) {
            onClose();
        }
    };

    return (
        <Sheet
            title={t(assessment.note ? 'result.editNote' : 'result.addNote')}
            isLocked={formState.isDirty}
            onClose={onClose}
        >
            <TextField
                isInSheet
                multiline
                control={control}
                name="note"
                label={t('result.note')}
                hint={t('result.noteHint')}
            />
            <PillButton label={t('common.save')} onPress={handleSubmit(save.run)} />
            <PillButton
                variant="plain"
                size="small"
                label={t('common.cancel')}
                onPress={cancelEdit}
            />
        </Sheet>
    );
}
