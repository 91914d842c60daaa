import type { AssessmentModule, ModuleParams, ModuleResults } from '../module';
import { abcModule } from './abc';
import { chairStandModule } from './chair-stand';
import { dynamicModule } from './dynamic';
import { posturalModule } from './postural';
import { tugModule } from './tug';
import { walkingModule } from './walking';

const DECLARATIONS = [
    abcModule,
    walkingModule,
    posturalModule,
    dynamicModule,
    tugModule,
    chairStandModule,
] as const;

export type ModuleId = (typeof DECLARATIONS)[number]['id'];
export type RegisteredModule = AssessmentModule<ModuleParams, ModuleResults, unknown, ModuleId>;

/** Every assessment module, in display order. */
export const MODULES: readonly RegisteredModule[] = DECLARATIONS;

export function findModule(moduleId: string | undefined): RegisteredModule | undefined {
    return MODULES.find((module) => module.id === moduleId);
}

export function getModule(moduleId: string): RegisteredModule {
    const module = findModule(moduleId);
    if (!module) {
        const knownIds = MODULES.map(({ id }) => id).join(', ');
        throw new Error(`Unknown module "${moduleId}"; expected one of ${knownIds}.`);
    }
    return module;
}
