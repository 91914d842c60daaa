import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { parseDecimal } from '@/analysis/decimal';
import { roundToDecimals } from '@/analysis/risk';
import { t } from '@/locale';

import type { Choice } from './choice-list';
import { Field } from './field';
import type { NumberRange } from './schemas';
import { SegmentedControl } from './segmented-control';
import { TextInput } from './text-input';
import type { TextInputProps } from './text-input';
import { RoundButton } from '../buttons/round-button';
import { Text } from '../primitives/text';

interface ControlledProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    label: string;
    hint?: string;
}

export function TextField<Values extends FieldValues, Output>(
    props: ControlledProps<Values, Output> & TextInputProps & { unit?: string },
) {
    const { control, name, label, hint, unit, ...input } = props;
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    return (
        <Field label={label} hint={hint} error={fieldState.error?.message}>
            <TextInput
                aria-label={label}
                ref={ref}
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
                hasError={fieldState.invalid}
                suffix={
                    unit ? (
                        <Text color="muted" style={{ flexShrink: 0 }}>
                            {unit}
                        </Text>
                    ) : undefined
                }
                {...input}
            />
        </Field>
    );
}

/** A number that is typed, or stepped to the next multiple of `step`. The form holds it as text. */
export function StepperField<Values extends FieldValues, Output>({
    range,
    step,
    ...props
}: ControlledProps<Values, Output> & { range: NumberRange; step: number }) {
    const { field } = useController(props);
    const value = parseDecimal(field.value);

    const stepValue = (direction: 1 | -1) => {
        const stepIndex = (direction > 0 ? Math.floor : Math.ceil)(value / step) + direction;
        const next = Number.isNaN(value) ? range.min : roundToDecimals(stepIndex * step, 2);
        field.onChange(String(Math.min(Math.max(next, range.min), range.max)));
    };

    return (
        <TextField
            {...props}
            isPill
            selectTextOnFocus
            textAlign="center"
            inputMode="decimal"
            prefix={
                <RoundButton
                    icon={Minus}
                    background="raised"
                    label={t('common.decrease')}
                    disabled={value <= range.min}
                    onPress={() => stepValue(-1)}
                />
            }
            suffix={
                <RoundButton
                    icon={Plus}
                    background="raised"
                    label={t('common.increase')}
                    disabled={value >= range.max}
                    onPress={() => stepValue(1)}
                />
            }
        />
    );
}

export function SegmentedField<Values extends FieldValues, Output, Value>({
    choices,
    ...props
}: ControlledProps<Values, Output> & { choices: Choice<Value>[] }) {
    const { label, hint } = props;
    const { field, fieldState } = useController(props);
    return (
        <Field label={label} hint={hint} error={fieldState.error?.message}>
            <SegmentedControl
                label={label}
                choices={choices}
                value={field.value}
                onChange={field.onChange}
            />
        </Field>
    );
}
