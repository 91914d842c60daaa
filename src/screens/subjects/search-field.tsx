import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RoundButton } from '@/components/buttons/round-button';
import { TextInput } from '@/components/forms/text-input';
import { Icon } from '@/components/primitives/icon';
import { t } from '@/locale';

export function SearchField({
    value,
    onChange,
}: {
    value: string;
    onChange: (text: string) => void;
}) {
    return (
        <TextInput
            isPill
            aria-label={t('subjects.search')}
            placeholder={t('subjects.search')}
            value={value}
            onChangeText={onChange}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            prefix={
                <View style={styles.icon}>
                    <Icon icon={Search} color="muted" />
                </View>
            }
            suffix={
                value !== '' && (
                    <RoundButton
                        icon={X}
                        label={t('subjects.clearSearch')}
                        onPress={() => onChange('')}
                    />
                )
            }
        />
    );
}

const styles = StyleSheet.create((theme) => ({ icon: { marginLeft: theme.space(3) } }));
