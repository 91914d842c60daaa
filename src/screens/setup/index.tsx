import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { ModuleParams } from '@/analysis/module';
import { findModule } from '@/analysis/modules';
import type { RegisteredModule } from '@/analysis/modules';
import { PillButton } from '@/components/buttons/pill-button';
import { NotFoundScreen } from '@/components/feedback/query-gate';
import { SubjectGate } from '@/components/feedback/subject-gate';
import { Screen } from '@/components/layout/screen';
import type { SubjectRecord } from '@/crud/subject-record';
import { getSubjectPath } from '@/hooks/navigation';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locale';
import { requestRecording } from '@/stores/recording';

import { MODULE_VIEWS } from '../modules';
import { ProtocolCard, SoundOffNotice } from './guidance';
import { MotionAccessGate } from './motion-access-gate';
import { PlacementCard } from './placement-card';
import { createSetupSchema, SetupFields } from './setup-fields';
import type { SetupValues } from './setup-fields';

interface SetupProps {
    module: RegisteredModule;
    record: SubjectRecord;
}

function getInitialValues({ module, record }: SetupProps, lastParams: unknown): SetupValues {
    const subjectEntries = MODULE_VIEWS[module.id].setupFields
        .filter((field) => field.isPerSubject)
        .map(({ name }) => [
            name,
            record.history.find(({ params }) => name in params)?.params[name],
        ]);
    const params = module.paramsSchema.parse({
        ...module.paramsSchema.safeParse(lastParams).data,
        ...Object.fromEntries(subjectEntries),
    });
    return Object.fromEntries(Object.entries(params).map(([name, value]) => [name, String(value)]));
}

function SetupForm({ module, record }: SetupProps) {
    const { id: subjectId, code: subjectCode } = record.subject;
    const { setupFields, recording } = MODULE_VIEWS[module.id];
    const [lastParams, setLastParams] = useSetting('lastParams');
    const [sampleRateHz] = useSetting('sampleRateHz');
    const { control, handleSubmit } = useForm<SetupValues, unknown, ModuleParams>({
        resolver: zodResolver(createSetupSchema(setupFields)),
        defaultValues: getInitialValues({ module, record }, lastParams[module.id]),
    });
    const values = useWatch({ control });

    const startTest = (choices: ModuleParams) => {
        const params = { ...choices, sampleRateHz };
        if (!recording) {
            router.replace(getSubjectPath(subjectId, 'questionnaire'));
        } else if (
            requestRecording({
                subjectId,
                subjectCode,
                moduleId: module.id,
                params,
                sequenceId: null,
            })
        ) {
            Keyboard.dismiss();
            setLastParams({ ...lastParams, [module.id]: choices });
            router.replace('/recording');
        }
    };

    return (
        <Screen
            caption={subjectCode}
            title={t(`modules.${module.id}.title`)}
            subtitle={t(`modules.${module.id}.purpose`)}
            footer={<PillButton label={t('setup.start')} onPress={handleSubmit(startTest)} />}
        >
            {recording && <SoundOffNotice />}
            <PlacementCard
                moduleId={module.id}
                placement={recording?.getPlacement(values) ?? 'handedOver'}
            />
            <SetupFields fields={setupFields} control={control} />
            <ProtocolCard moduleId={module.id} />
        </Screen>
    );
}

export function SetupScreen() {
    const module = findModule(useLocalSearchParams<{ moduleId: string }>().moduleId);
    if (!module) {
        return <NotFoundScreen />;
    }
    const form = (
        <SubjectGate>{(record) => <SetupForm module={module} record={record} />}</SubjectGate>
    );
    return module.recording ? (
        <MotionAccessGate title={t(`modules.${module.id}.title`)}>{form}</MotionAccessGate>
    ) : (
        form
    );
}
