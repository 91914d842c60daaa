import { SAMPLE_RATES_HZ } from '@/analysis/modules/params';
import { ChoiceList } from '@/components/forms/choice-list';
import type { Choice } from '@/components/forms/choice-list';
import { Screen } from '@/components/layout/screen';
import { Footnote } from '@/components/primitives/card';
import { THEME_PREFERENCES } from '@/crud/settings';
import type { Settings } from '@/crud/settings';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locale';
import { appendUnit } from '@/locale/format';

interface ChoiceScreenProps<Key extends keyof Settings> {
    settingKey: Key;
    title: string;
    note?: string;
    choices: Choice<Settings[Key]>[];
}

function ChoiceScreen<Key extends keyof Settings>({
    settingKey,
    title,
    note,
    choices,
}: ChoiceScreenProps<Key>) {
    const [value, setValue] = useSetting(settingKey);
    return (
        <Screen title={title}>
            <ChoiceList label={title} choices={choices} value={value} onChange={setValue} />
            {note && <Footnote>{note}</Footnote>}
        </Screen>
    );
}

export function SampleRateScreen() {
    return (
        <ChoiceScreen
            settingKey="sampleRateHz"
            title={t('settings.sampleRate.title')}
            note={t('settings.sampleRate.note')}
            choices={SAMPLE_RATES_HZ.map((value) => ({
                value,
                label: appendUnit(value, t('units.hz')),
                description: t(`settings.sampleRate.options.${value}Hz`),
            }))}
        />
    );
}

export function ThemeScreen() {
    return (
        <ChoiceScreen
            settingKey="theme"
            title={t('settings.theme.title')}
            choices={THEME_PREFERENCES.map((value) => ({
                value,
                label: t(`settings.theme.options.${value}`),
            }))}
        />
    );
}

export function SoundScreen() {
    return (
        <ChoiceScreen
            settingKey="isSoundEnabled"
            title={t('settings.sound.title')}
            note={t('settings.sound.note')}
            choices={[
                { value: true, label: t('settings.sound.on') },
                { value: false, label: t('settings.sound.off') },
            ]}
        />
    );
}
