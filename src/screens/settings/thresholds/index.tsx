import { router } from 'expo-router';

import { MODULES } from '@/analysis/modules';
import { PillButton } from '@/components/buttons/pill-button';
import { QueryGate } from '@/components/feedback/query-gate';
import { Screen } from '@/components/layout/screen';
import { SectionTitle } from '@/components/primitives/card';
import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';
import { Column } from '@/components/primitives/stack';
import { getThresholds, resetThresholds } from '@/crud/risk-thresholds';
import type { AppServices } from '@/db/database';
import { askConfirmation } from '@/hooks/ask-confirmation';
import { useAction } from '@/hooks/use-action';
import { useStoredQuery } from '@/hooks/use-stored-query';
import { t } from '@/locale';
import { describeRanges, getMetricLabel } from '@/locale/describe-result';
import { joinParts } from '@/locale/format';

import { describeVariant } from './variants';

function listSections({ database }: AppServices) {
    return MODULES.map((module) => ({
        moduleId: module.id,
        rows: Object.entries(module.defaultThresholds).map(([variant, defaults]) => {
            const thresholds = getThresholds(database, module, variant);
            const isEdited =
                thresholds.lowRiskLimit !== defaults.lowRiskLimit ||
                thresholds.highRiskLimit !== defaults.highRiskLimit;
            return {
                variant,
                title:
                    describeVariant(module.id, variant) ||
                    getMetricLabel(module.id, module.primaryMetric),
                subtitle: joinParts(
                    t('settings.thresholds.summary', describeRanges(module.id, thresholds)),
                    isEdited && t('settings.thresholds.edited'),
                ),
            };
        }),
    }));
}

export function ThresholdsScreen() {
    const query = useStoredQuery(['thresholds'], listSections);
    const reset = useAction(async ({ database, dialogs }) => {
        if (
            await askConfirmation(
                dialogs,
                t('settings.thresholds.confirmReset', { returnObjects: true }),
            )
        ) {
            resetThresholds(database);
        }
    });

    return (
        <QueryGate query={query}>
            {(sections) => (
                <Screen
                    title={t('settings.thresholds.title')}
                    subtitle={t('settings.thresholds.note')}
                >
                    {sections.map(({ moduleId, rows }) => (
                        <Column key={moduleId} gap={2}>
                            <SectionTitle>{t(`modules.${moduleId}.title`)}</SectionTitle>
                            <Group>
                                {rows.map(({ variant, ...row }) => (
                                    <ListRow
                                        key={variant}
                                        {...row}
                                        onPress={() =>
                                            router.navigate(
                                                `/settings/thresholds/${moduleId}/${variant}`,
                                            )
                                        }
                                    />
                                ))}
                            </Group>
                        </Column>
                    ))}
                    <PillButton
                        variant="destructive"
                        label={t('settings.thresholds.reset')}
                        onPress={() => reset.run()}
                    />
                </Screen>
            )}
        </QueryGate>
    );
}
