import Footprints from 'lucide-react-native/icons/footprints';

import {
    MAX_PLAUSIBLE_VELOCITY_MPS,
    PHONE_POSITIONS,
    WALK_DISTANCE_RANGE_M,
    walkingModule,
} from '@/analysis/modules/walking';
import type { WalkingParams, WalkingResults } from '@/analysis/modules/walking';
import { t } from '@/locale';
import { formatMetric } from '@/locale/format';

import type { ModuleView } from './module-view';
import { GaitDetails } from './shared/gait-details';
import { LiveTrace } from './shared/live-trace';
import { WALKING_AID_FIELD } from './shared/walking-aid-field';

const GAIT_METRICS = walkingModule.secondaryMetrics.filter(({ key }) => key !== 'durationS');

export const walkingView: ModuleView<WalkingParams, WalkingResults> = {
    icon: Footprints,
    section: 'core',
    setupFields: [
        {
            name: 'distanceM',
            range: WALK_DISTANCE_RANGE_M,
            step: 1,
            decimals: 2,
            unit: 'm',
            isPerSubject: true,
        },
        { name: 'phonePosition', options: PHONE_POSITIONS },
        WALKING_AID_FIELD,
    ],
    recording: {
        getPlacement: (params) => params.phonePosition,
        timer: 'stopwatch',
        stopControl: 'button',
        LiveView: () => <LiveTrace />,
        getStopWarning: ({ velocityMps = 0 }) =>
            velocityMps > MAX_PLAUSIBLE_VELOCITY_MPS
                ? t('modules.walking.tooFast', {
                      velocity: formatMetric(velocityMps, walkingModule.primaryMetric),
                  })
                : null,
    },
    detailMetrics: GAIT_METRICS,
    ResultDetails: ({ assessment }) => (
        <GaitDetails assessment={assessment} metrics={GAIT_METRICS} />
    ),
};
