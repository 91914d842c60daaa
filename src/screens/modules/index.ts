import type { ModuleId } from '@/analysis/modules';

import { abcView } from './abc';
import { chairStandView } from './chair-stand';
import { dynamicView } from './dynamic';
import type { ModuleView } from './module-view';
import { posturalView } from './postural';
import { tugView } from './tug';
import { walkingView } from './walking';

export const MODULE_VIEWS: Record<ModuleId, ModuleView> = {
    abc: abcView,
    walking: walkingView,
    postural: posturalView,
    dynamic: dynamicView,
    tug: tugView,
    chairStand: chairStandView,
};
