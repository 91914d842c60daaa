import { MODULES } from '@/analysis/modules';
import { Screen } from '@/components/layout/screen';
import { Card, SectionTitle } from '@/components/primitives/card';
import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';
import { Text } from '@/components/primitives/text';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

import { MODULE_VIEWS } from '../modules';

function Topic({ name }: { name: 'disclaimer' | 'score' | 'privacy' | 'credits' }) {
    return (
        <Card title={t(`settings.about.${name}Title`)}>
            <Text variant="detail" color="muted">
                {t(`settings.about.${name}`)}
            </Text>
        </Card>
    );
}

export function AboutScreen() {
    const { appVersion } = useServices().system;
    return (
        <Screen
            title={t('settings.about.title')}
            subtitle={t('settings.about.version', { appVersion })}
        >
            <Topic name="disclaimer" />
            <SectionTitle>{t('settings.about.meaning')}</SectionTitle>
            <Topic name="score" />
            <Group>
                {MODULES.map(({ id }) => (
                    <ListRow
                        key={id}
                        icon={MODULE_VIEWS[id].icon}
                        title={t(`modules.${id}.title`)}
                        subtitle={`${t(`modules.${id}.method`)} ${t(`modules.${id}.meaning`)}`}
                    />
                ))}
            </Group>
            <Topic name="privacy" />
            <Topic name="credits" />
        </Screen>
    );
}
