export const chairStand = {
    name: 'Chair stand',
    title: 'Five chair stands',
    purpose: 'Five-times sit-to-stand, for leg strength',
    protocol: [
        'The subject sits on a firm chair against a wall, arms crossed on the chest.',
        'At the start tone they stand up fully and sit down five times, as fast as is safe.',
        'A tone counts each rise, and the phone ends the test at the fifth seat contact.',
    ],
    safety: 'Stand beside the subject, hands free to guard.',
    meaning: 'A longer time goes with weaker legs and falls.',
    method: 'The time from the start tone to the fifth seat contact.',
    metrics: { durationS: 'Time for five stands', riseCount: 'Rises detected' },
    rises: 'Rises',
    riseProgress: '{{riseCount}} of {{requiredCount}}',
    risesMarked: 'Dots mark the rises.',
    repetition: 'Repetition {{number}}',
} as const;
