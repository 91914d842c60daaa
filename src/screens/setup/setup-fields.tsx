import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { ModuleParams } from '@/analysis/module';
import { SegmentedField, StepperField } from '@/components/forms/fields';
import { createNumberSchema } from '@/components/forms/schemas';
import { t } from '@/locale';

import type { SetupField } from '../modules/module-view';

export type SetupValues = Record<string, string>;

function getFieldLabel({ name }: SetupField): string {
    return t(`params.${name}.label`, { defaultValue: name });
}

export function createSetupSchema(fields: SetupField[]): z.ZodType<ModuleParams, SetupValues> {
    const entries = fields.map((field): [string, z.ZodType<string | number, string>] => [
        field.name,
        'options' in field
            ? z.string()
            : createNumberSchema({
                  ...field.range,
                  label: getFieldLabel(field),
                  decimals: field.decimals,
                  unit: t(`units.${field.unit}`),
              }),
    ]);
    return z.object(Object.fromEntries(entries));
}

interface SetupFieldsProps {
    fields: SetupField[];
    control: Control<SetupValues, unknown, ModuleParams>;
}

export function SetupFields({ fields, control }: SetupFieldsProps) {
    return fields.map((field) =>
        'options' in field ? (
            <SegmentedField
                key={field.name}
                control={control}
                name={field.name}
                label={getFieldLabel(field)}
                choices={field.options.map((value) => ({
                    value,
                    label: t(`params.${field.name}.options.${value}`, { defaultValue: value }),
                }))}
            />
        ) : (
            <StepperField
                key={field.name}
                control={control}
                name={field.name}
                label={`${getFieldLabel(field)} (${t(`units.${field.unit}`)})`}
                range={field.range}
                step={field.step}
            />
        ),
    );
}
