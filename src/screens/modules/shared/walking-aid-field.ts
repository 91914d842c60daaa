import { WALKING_AIDS } from '@/analysis/modules/params';

import type { SetupField } from '../module-view';

export const WALKING_AID_FIELD: SetupField = {
    name: 'walkingAid',
    options: WALKING_AIDS,
    isPerSubject: true,
};
