import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { PillButton } from '@/components/buttons/pill-button';
import { Notice } from '@/components/feedback/notice';
import { QueryGate } from '@/components/feedback/query-gate';
import { TextField } from '@/components/forms/fields';
import { createTextSchema } from '@/components/forms/schemas';
import { Screen } from '@/components/layout/screen';
import { Footnote } from '@/components/primitives/card';
import {
    MAX_ENDPOINT_URL_LENGTH,
    MAX_TOKEN_LENGTH,
    parseEndpointUrl,
    readEndpoint,
    writeEndpoint,
} from '@/export/cloud/endpoint';
import type { Endpoint } from '@/export/cloud/endpoint';
import { testConnection } from '@/export/cloud/post-form';
import { goBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/use-action';
import { useUnsavedChangesGuard } from '@/hooks/use-leave-guard';
import { useServices } from '@/hooks/use-services';
import { startUploads } from '@/hooks/use-upload-queue';
import { t } from '@/locale';

import { describeExportError } from '../export-sheet/outcome-view';

const formSchema = z.object({
    url: z.string().transform((text, context) => {
        const parsed = text.trim() === '' ? { url: '' } : parseEndpointUrl(text);
        if ('url' in parsed) {
            return parsed.url;
        }
        const message = t(`settings.cloud.problems.${parsed.problem}`, {
            maxLength: MAX_ENDPOINT_URL_LENGTH,
        });
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
    }),
    token: createTextSchema(t('settings.cloud.token'), MAX_TOKEN_LENGTH)
        .transform((text) => text.replace(/^bearer\s+/i, ''))
        .refine((token) => /^[!-~]*$/.test(token), t('settings.cloud.tokenInvalid')),
});

/** The saved token belongs to its server, so it does not follow the address to another one. */
function buildEndpoint(
    { url, token }: z.output<typeof formSchema>,
    saved: Endpoint | null,
): Endpoint | null {
    if (url === '') {
        return null;
    }
    const isStaleToken =
        token === saved?.token && new URL(url).origin !== new URL(saved.url).origin;
    return { url, token: isStaleToken ? null : token || null };
}

function CloudForm({ saved }: { saved: Endpoint | null }) {
    const { network } = useServices();
    const queryClient = useQueryClient();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { url: saved?.url ?? '', token: saved?.token ?? '' },
    });
    const hasUrl = useWatch({ control, name: 'url' }).trim() !== '';
    const disableGuard = useUnsavedChangesGuard(formState.isDirty);
    const test = useMutation({
        mutationFn: (endpoint: Endpoint) => testConnection(network, endpoint),
    });
    const save = useAction(writeEndpoint, {
        isFinal: true,
        onSuccess: () => {
            startUploads(queryClient);
            disableGuard();
            goBack();
        },
    });

    const runTest = handleSubmit((values) => {
        const endpoint = buildEndpoint(values, saved);
        return endpoint && test.mutate(endpoint);
    });
    const input = {
        control,
        autoCapitalize: 'none',
        autoCorrect: false,
        onChange: test.reset,
    } as const;

    return (
        <Screen
            title={t('settings.cloud.title')}
            subtitle={t('settings.cloud.intro')}
            footer={
                <PillButton
                    label={t('common.save')}
                    onPress={handleSubmit((values) => save.run(buildEndpoint(values, saved)))}
                />
            }
        >
            <TextField
                {...input}
                name="url"
                label={t('settings.cloud.url')}
                hint={t('settings.cloud.urlHint')}
                placeholder={t('settings.cloud.urlPlaceholder')}
                inputMode="url"
            />
            <TextField
                {...input}
                name="token"
                label={t('settings.cloud.token')}
                hint={t('settings.cloud.tokenHint')}
                secureTextEntry
                autoComplete="off"
            />
            <PillButton
                variant="secondary"
                label={t('settings.cloud.test')}
                disabled={!hasUrl}
                isBusy={test.isPending}
                onPress={runTest}
            />
            {test.data?.error && <Notice isError message={describeExportError(test.data.error)} />}
            {test.data?.status === 'done' && (
                <Notice icon={CircleCheck} message={t('settings.cloud.testPassed')} />
            )}
            <Footnote>{t('settings.cloud.testHint')}</Footnote>
        </Screen>
    );
}

export function CloudScreen() {
    const services = useServices();
    const query = useQuery({
        queryKey: ['endpoint'],
        queryFn: async () => ({ saved: await readEndpoint(services) }),
    });
    return <QueryGate query={query}>{({ saved }) => <CloudForm saved={saved} />}</QueryGate>;
}
