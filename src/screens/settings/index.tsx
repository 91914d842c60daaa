import { router } from 'expo-router';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { Screen } from '@/components/layout/screen';
import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locale';
import { appendUnit } from '@/locale/format';

const openPage = (page: string) => () => router.navigate(`/settings/${page}`);

export function SettingsScreen() {
    const [sampleRateHz] = useSetting('sampleRateHz');
    const [theme] = useSetting('theme');
    const [isSoundEnabled] = useSetting('isSoundEnabled');
    const [endpointUrl] = useSetting('endpointUrl');

    return (
        <Screen left={null} title={t('settings.title')}>
            <Group>
                <ListRow
                    icon={AudioWaveform}
                    title={t('settings.sampleRate.title')}
                    value={appendUnit(sampleRateHz, t('units.hz'))}
                    onPress={openPage('sampling-rate')}
                />
                <ListRow
                    icon={Gauge}
                    title={t('settings.thresholds.title')}
                    onPress={openPage('thresholds')}
                />
                <ListRow
                    icon={SmartphoneNfc}
                    title={t('settings.sensorCheck.title')}
                    onPress={openPage('sensor-check')}
                />
            </Group>
            <Group>
                <ListRow
                    icon={CloudUpload}
                    title={t('settings.cloud.title')}
                    subtitle={endpointUrl ? new URL(endpointUrl).host : t('settings.cloud.off')}
                    onPress={openPage('cloud')}
                />
            </Group>
            <Group>
                <ListRow
                    icon={SunMoon}
                    title={t('settings.theme.title')}
                    value={t(`settings.theme.options.${theme}`)}
                    onPress={openPage('theme')}
                />
                <ListRow
                    icon={Volume2}
                    title={t('settings.sound.title')}
                    value={t(isSoundEnabled ? 'settings.sound.on' : 'settings.sound.off')}
                    onPress={openPage('sound')}
                />
                <ListRow
                    icon={Info}
                    title={t('settings.about.title')}
                    onPress={openPage('about')}
                />
            </Group>
        </Screen>
    );
}
