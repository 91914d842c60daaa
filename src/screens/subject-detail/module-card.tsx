import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native-unistyles';

import { computeChanges } from '@/analysis/history/change';
import type { HistoryEntry } from '@/analysis/history/entry';
import { findCurrentEntries, isOutdated } from '@/analysis/history/overall-risk';
import type { RegisteredModule } from '@/analysis/modules';
import { Badge, RiskBadge } from '@/components/feedback/badge';
import { Icon } from '@/components/primitives/icon';
import { Quantity } from '@/components/primitives/quantity';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { Tile } from '@/components/primitives/tiles';
import { ChangeIcon } from '@/components/records/change-list';
import type { SubjectRecord } from '@/crud/subject-record';
import { getSubjectPath } from '@/hooks/navigation';
import { t } from '@/locale';
import { describeChange } from '@/locale/describe-history';
import { describeOutcome, describeSeries, getBadgeLevel } from '@/locale/describe-result';
import { capitalizeText, formatDate, formatNumber, getUnit, joinParts } from '@/locale/format';

import { MODULE_VIEWS } from '../modules';

interface ModuleCardProps {
    module: RegisteredModule;
    record: SubjectRecord;
}

function describeContext(entry: HistoryEntry): string {
    const isOld = isOutdated(entry, new Date());
    return joinParts(
        capitalizeText(formatDate(entry.startedAt)),
        isOld && t('overall.outdated'),
        describeSeries(entry),
    );
}

/** The module's latest result and its direction. Pressing it opens the module's setup. */
export function ModuleCard({ module, record: { subject, history } }: ModuleCardProps) {
    const name = t(`modules.${module.id}.name`);
    const moduleHistory = history.filter(({ moduleId }) => moduleId === module.id);
    const latest = moduleHistory.at(0);
    // Of several stances on one day, the card shows the one that sets the overall risk.
    const entry = latest?.riskLevel ? findCurrentEntries(moduleHistory)[0] : latest;
    const change = entry && computeChanges(history, entry).at(-1);
    const label = joinParts(
        t('subjectDetail.startModule', { name }),
        entry &&
            joinParts(
                describeOutcome(entry),
                t(`levels.${getBadgeLevel(entry)}`),
                describeContext(entry),
            ),
        change && describeChange(change).title,
    );

    return (
        <Tile
            label={label}
            onPress={() => router.navigate(getSubjectPath(subject.id, 'setup', module.id))}
        >
            <Row gap={1.5}>
                <Icon icon={MODULE_VIEWS[module.id].icon} size={18} color="muted" />
                <Text variant="label" color="muted">
                    {name}
                </Text>
            </Row>
            <Column>
                {entry && entry.primaryValue !== null ? (
                    <Quantity
                        value={formatNumber(entry.primaryValue, module.primaryMetric)}
                        unit={getUnit(module.primaryMetric)}
                    />
                ) : (
                    <Text variant={entry ? 'strong' : 'detail'}>
                        {entry ? describeOutcome(entry) : t(`modules.${module.id}.purpose`)}
                    </Text>
                )}
                {entry && (
                    <Row gap={1} align="flex-start">
                        <Column fill>
                            <Text variant="detail" color="muted">
                                {describeContext(entry)}
                            </Text>
                        </Column>
                        {change && <ChangeIcon change={change} />}
                    </Row>
                )}
            </Column>
            <Row style={styles.footer}>
                {entry ? (
                    <RiskBadge level={getBadgeLevel(entry)} />
                ) : (
                    <Badge icon={Play} tone="accent" label={t('setup.start')} />
                )}
            </Row>
        </Tile>
    );
}

const styles = StyleSheet.create((theme) => ({
    footer: { marginTop: 'auto', paddingTop: theme.space(1) },
}));
