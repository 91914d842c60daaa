import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { SEXES } from '@/analysis/history/norms';
import { DeleteButton } from '@/components/buttons/delete-button';
import { PillButton } from '@/components/buttons/pill-button';
import { SubjectGate } from '@/components/feedback/subject-gate';
import { SegmentedField, TextField } from '@/components/forms/fields';
import { Screen } from '@/components/layout/screen';
import { isCodeUsed, upsertSubject } from '@/crud/subjects';
import type { Subject, SubjectFields } from '@/crud/subjects';
import { getSubjectPath, goBack, goHome } from '@/hooks/navigation';
import { useAction } from '@/hooks/use-action';
import { useUnsavedChangesGuard } from '@/hooks/use-leave-guard';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { deleteSubject } from '@/recording/delete-records';
import { createId } from '@/services/ids';

import { createSubjectSchema } from './schema';

const SEX_CHOICES = SEXES.map((value) => ({ value, label: t(`subjectForm.sexes.${value}`) }));

function SubjectForm({ subject }: { subject?: Subject }) {
    const { database } = useServices();
    const [subjectId] = useState(() => subject?.id ?? createId());
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(createSubjectSchema((code) => isCodeUsed(database, code, subjectId))),
        defaultValues: {
            code: subject?.code ?? '',
            birthYear: String(subject?.birthYear ?? ''),
            sex: subject?.sex ?? null,
            heightCm: String(subject?.heightCm ?? ''),
            notes: subject?.notes ?? '',
        },
    });
    const disableGuard = useUnsavedChangesGuard(formState.isDirty);
    const save = useAction(
        (_, fields: SubjectFields) => upsertSubject(database, subjectId, fields),
        {
            isFinal: true,
            onSuccess: () => {
                disableGuard();
                if (subject) {
                    goBack();
                } else {
                    router.replace(getSubjectPath(subjectId));
                }
            },
        },
    );

    return (
        <Screen
            title={t(subject ? 'subjectForm.editTitle' : 'subjectForm.addTitle')}
            right={
                subject && (
                    <DeleteButton
                        label={t('subjectForm.delete')}
                        confirmation={t('subjectForm.confirmDelete', { returnObjects: true })}
                        onDelete={(services) => deleteSubject(services, subjectId)}
                        onDeleted={() => {
                            disableGuard();
                            goHome();
                        }}
                    />
                )
            }
            footer={<PillButton label={t('common.save')} onPress={handleSubmit(save.run)} />}
        >
            <TextField
                control={control}
                name="code"
                label={t('subjectForm.code')}
                hint={t(subject ? 'subjectForm.renameHint' : 'subjectForm.codeHint')}
                placeholder={t('subjectForm.codePlaceholder')}
                autoFocus={!subject}
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <TextField
                control={control}
                name="birthYear"
                label={t('subjectForm.birthYear')}
                placeholder={t('common.optional')}
                inputMode="numeric"
            />
            <SegmentedField
                control={control}
                name="sex"
                label={t('subjectForm.sex')}
                hint={t('subjectForm.sexHint')}
                choices={SEX_CHOICES}
            />
            <TextField
                control={control}
                name="heightCm"
                label={t('subjectForm.height')}
                placeholder={t('common.optional')}
                unit={t('units.cm')}
                inputMode="decimal"
            />
            <TextField
                control={control}
                name="notes"
                label={t('subjectForm.notes')}
                placeholder={t('common.optional')}
                multiline
            />
        </Screen>
    );
}

export function NewSubjectScreen() {
    return <SubjectForm />;
}

export function EditSubjectScreen() {
    return <SubjectGate>{({ subject }) => <SubjectForm subject={subject} />}</SubjectGate>;
}
