import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import VolumeOff from 'lucide-react-native/icons/volume-off';

import type { ModuleId } from '@/analysis/modules';
import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locale';

export function ProtocolCard({ moduleId }: { moduleId: ModuleId }) {
    return (
        <Card title={t('setup.protocol')}>
            {t(`modules.${moduleId}.protocol`, { returnObjects: true }).map((step, index) => (
                <Row key={step} gap={3} align="flex-start" accessible>
                    <Text variant="label" color="accentLine">
                        {index + 1}
                    </Text>
                    <Column fill>
                        <Text variant="detail">{step}</Text>
                    </Column>
                </Row>
            ))}
        </Card>
    );
}

/** What the operator must know before a sensor test starts. */
export function SafetyNotices({ moduleId }: { moduleId: ModuleId }) {
    const [isSoundEnabled] = useSetting('isSoundEnabled');
    const safety = t(`modules.${moduleId}.safety`, { defaultValue: '' });
    return (
        <>
            {safety !== '' && <Notice icon={ShieldAlert} message={safety} />}
            {!isSoundEnabled && <Notice icon={VolumeOff} message={t('setup.soundOff')} />}
        </>
    );
}
