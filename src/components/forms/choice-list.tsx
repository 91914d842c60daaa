import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Group } from '../primitives/group';
import { Icon } from '../primitives/icon';
import { ListRow } from '../primitives/list-row';

export interface Choice<Value> {
    value: Value;
    label: string;
    description?: string;
}

export interface ChoiceProps<Value> {
    label: string;
    choices: Choice<Value>[];
    value: Value | null;
    onChange: (value: Value) => void;
}

/** One of several options, as a card of rows with a check mark. */
export function ChoiceList<Value>({ label, choices, value, onChange }: ChoiceProps<Value>) {
    return (
        <View role="radiogroup" aria-label={label}>
            <Group>
                {choices.map((choice) => (
                    <ListRow
                        key={choice.label}
                        role="radio"
                        aria-checked={choice.value === value}
                        title={choice.label}
                        subtitle={choice.description}
                        accessory={
                            choice.value === value && <Icon icon={Check} color="accentLine" />
                        }
                        onPress={() => onChange(choice.value)}
                    />
                ))}
            </Group>
        </View>
    );
}
