import { gait } from '../result';

export const walking = {
    name: 'Walking',
    title: 'Walking',
    purpose: 'Gait velocity over a measured distance',
    protocol: [
        'Toes on the start line. Usual pace and usual aid.',
        'The subject sets off at the start tone and walks past the finish line.',
        'Press Stop as they cross the finish line.',
    ],
    meaning: 'Slow walking goes with frailty and falls in older adults.',
    method: 'The distance divided by the time from the start tone to Stop.',
    metrics: { velocityMps: 'Gait velocity', durationS: 'Time', ...gait.metrics },
    failures: {
        durationTooShort: 'A walk must take at least 1 second. Nothing was saved.',
        durationTooLong: 'A walk can take at most 120 seconds. Nothing was saved.',
    },
    tooFast: '{{velocity}} is faster than people usually walk.',
} as const;
