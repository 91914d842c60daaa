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

export function SoundOffNotice() {
    const [isSoundEnabled] = useSetting('isSoundEnabled');
    return !isSoundEnabled && <Notice icon={VolumeOff} message={t('setup.soundOff')} />;
}
