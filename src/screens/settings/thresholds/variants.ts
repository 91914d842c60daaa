import type { ModuleId } from '@/analysis/modules';
import { t } from '@/locale';

/** Empty for the only variant of a module. */
export function describeVariant(moduleId: ModuleId, variant: string): string {
    return t(`modules.${moduleId}.variants.${variant}`, { defaultValue: '' });
}
