import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { useLocalSearchParams } from 'expo-router';
import { useController, useForm } from 'react-hook-form';

import { DeleteButton } from '@/components/buttons/delete-button';
import { PillButton } from '@/components/buttons/pill-button';
import { NotFoundScreen } from '@/components/feedback/query-gate';
import { SubjectGate } from '@/components/feedback/subject-gate';
import { Field } from '@/components/forms/field';
import { SegmentedField, TextField } from '@/components/forms/fields';
import { TextInput } from '@/components/forms/text-input';
import { Screen } from '@/components/layout/screen';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { deleteFall, upsertFall } from '@/crud/falls';
import type { Fall } from '@/crud/falls';
import type { Subject } from '@/crud/subjects';
import { goBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/use-action';
import { useUnsavedChangesGuard } from '@/hooks/use-leave-guard';
import { t } from '@/locale';
import { createId } from '@/services/ids';

import { createFallSchema } from './schema';

const DATE_PARTS = ['day', 'month', 'year'] as const;

const INJURY_CHOICES = [
    { value: false, label: t('falls.notInjured') },
    { value: true, label: t('falls.injured') },
];

function FallForm({ subject, fall }: { subject: Subject; fall?: Fall }) {
    const initialDate = dayjs(fall?.date);
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(createFallSchema(subject.birthYear)),
        defaultValues: {
            date: {
                day: initialDate.format('D'),
                month: initialDate.format('M'),
                year: initialDate.format('YYYY'),
            },
            isInjurious: fall?.isInjurious ?? null,
            note: fall?.note ?? '',
        },
    });
    const { field: date, fieldState: dateState } = useController({ control, name: 'date' });
    const disableGuard = useUnsavedChangesGuard(formState.isDirty);
    const leaveScreen = () => {
        disableGuard();
        goBack();
    };
    const save = useAction(
        ({ database }, fields: Omit<Fall, 'id' | 'subjectId'>) =>
            upsertFall(database, { ...fields, id: fall?.id ?? createId(), subjectId: subject.id }),
        { isFinal: true, onSuccess: leaveScreen },
    );

    return (
        <Screen
            caption={subject.code}
            title={t(fall ? 'falls.editTitle' : 'falls.add')}
            right={
                fall && (
                    <DeleteButton
                        label={t('falls.delete')}
                        confirmation={t('falls.confirmDelete', { returnObjects: true })}
                        onDelete={({ database }) => deleteFall(database, fall.id)}
                        onDeleted={leaveScreen}
                    />
                )
            }
            footer={<PillButton label={t('common.save')} onPress={handleSubmit(save.run)} />}
        >
            <Field
                label={t('falls.date')}
                hint={t('falls.dateHint')}
                error={dateState.error?.message}
            >
                <Row gap={2}>
                    {DATE_PARTS.map((part) => (
                        <Column key={part} gap={1} style={{ flex: part === 'year' ? 1.4 : 1 }}>
                            <TextInput
                                aria-label={t(`falls.${part}`)}
                                value={date.value[part]}
                                onChangeText={(text) =>
                                    date.onChange({ ...date.value, [part]: text })
                                }
                                hasError={dateState.invalid}
                                inputMode="numeric"
                                textAlign="center"
                                selectTextOnFocus
                            />
                            <Text variant="tab" color="muted" align="center" aria-hidden>
                                {t(`falls.${part}`)}
                            </Text>
                        </Column>
                    ))}
                </Row>
            </Field>
            <SegmentedField
                control={control}
                name="isInjurious"
                label={t('falls.injury')}
                choices={INJURY_CHOICES}
            />
            <TextField
                multiline
                control={control}
                name="note"
                label={t('falls.note')}
                placeholder={t('common.optional')}
            />
        </Screen>
    );
}

export function NewFallScreen() {
    return <SubjectGate>{({ subject }) => <FallForm subject={subject} />}</SubjectGate>;
}

export function EditFallScreen() {
    const { fallId } = useLocalSearchParams<{ fallId: string }>();
    return (
        <SubjectGate>
            {({ subject, falls }) => {
                const fall = falls.find(({ id }) => id === fallId);
                return fall ? <FallForm subject={subject} fall={fall} /> : <NotFoundScreen />;
            }}
        </SubjectGate>
    );
}
