import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { findModule } from '@/analysis/modules';
import type { RegisteredModule } from '@/analysis/modules';
import type { RiskThresholds } from '@/analysis/risk';
import { PillButton } from '@/components/buttons/pill-button';
import { NotFoundScreen } from '@/components/feedback/query-gate';
import { TextField } from '@/components/forms/fields';
import { createNumberSchema } from '@/components/forms/schemas';
import { Screen } from '@/components/layout/screen';
import { Footnote } from '@/components/primitives/card';
import { getThresholds, saveThresholds } from '@/crud/risk-thresholds';
import { goBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/use-action';
import { useUnsavedChangesGuard } from '@/hooks/use-leave-guard';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { describeRanges, getMetricLabel } from '@/locale/describe-result';
import { formatNumber, getUnit, joinParts } from '@/locale/format';

import { describeVariant } from './variants';

function createThresholdsSchema({ primaryMetric, riskScale }: RegisteredModule) {
    const rule = {
        ...riskScale.limitRange,
        decimals: primaryMetric.decimals,
        unit: getUnit(primaryMetric),
    };
    const isHigherBetter = riskScale.direction === 'higherIsBetter';
    return z
        .object({
            lowRiskLimit: createNumberSchema({ ...rule, label: t('settings.thresholds.lowLimit') }),
            highRiskLimit: createNumberSchema({
                ...rule,
                label: t('settings.thresholds.highLimit'),
            }),
        })
        .refine(
            ({ lowRiskLimit, highRiskLimit }) =>
                isHigherBetter ? lowRiskLimit > highRiskLimit : lowRiskLimit < highRiskLimit,
            {
                path: ['lowRiskLimit'],
                message: t(
                    isHigherBetter
                        ? 'settings.thresholds.mustBeAbove'
                        : 'settings.thresholds.mustBeBelow',
                ),
            },
        );
}

function ThresholdsForm({ module, variant }: { module: RegisteredModule; variant: string }) {
    const { primaryMetric } = module;
    const { database } = useServices();
    const thresholds = getThresholds(database, module, variant);
    const defaultRanges = describeRanges(module.id, module.defaultThresholds[variant]);
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(createThresholdsSchema(module)),
        defaultValues: {
            lowRiskLimit: formatNumber(thresholds.lowRiskLimit, primaryMetric),
            highRiskLimit: formatNumber(thresholds.highRiskLimit, primaryMetric),
        },
    });
    const disableGuard = useUnsavedChangesGuard(formState.isDirty);
    const save = useAction(
        (_, values: RiskThresholds) => saveThresholds(database, module, variant, values),
        {
            isFinal: true,
            onSuccess: () => {
                disableGuard();
                goBack();
            },
        },
    );
    const input = { control, unit: getUnit(primaryMetric), inputMode: 'decimal' } as const;

    return (
        <Screen
            caption={t('settings.thresholds.title')}
            title={t(`modules.${module.id}.title`)}
            subtitle={joinParts(
                getMetricLabel(module.id, primaryMetric),
                describeVariant(module.id, variant),
            )}
            footer={<PillButton label={t('common.save')} onPress={handleSubmit(save.run)} />}
        >
            <TextField
                {...input}
                name="lowRiskLimit"
                label={t('settings.thresholds.lowLimit')}
                hint={t('settings.thresholds.defaultHint', { range: defaultRanges.lowRange })}
            />
            <TextField
                {...input}
                name="highRiskLimit"
                label={t('settings.thresholds.highLimit')}
                hint={t('settings.thresholds.defaultHint', { range: defaultRanges.highRange })}
            />
            <Footnote>{t('settings.thresholds.note')}</Footnote>
        </Screen>
    );
}

export function ThresholdsEditorScreen() {
    const { moduleId, variant } = useLocalSearchParams<{ moduleId: string; variant: string }>();
    const module = findModule(moduleId);
    return module && Object.hasOwn(module.defaultThresholds, variant) ? (
        <ThresholdsForm module={module} variant={variant} />
    ) : (
        <NotFoundScreen />
    );
}
