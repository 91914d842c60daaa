export const abc = {
    name: 'ABC',
    title: 'Balance confidence',
    purpose: 'Confidence in 16 everyday activities',
    protocol: [
        'Press Start, then hand the phone to the subject. It takes about five minutes.',
        'They rate each activity from 0% to 100%, imagining any that they do not do.',
        'They answer as if using their usual walking aid. A score needs 12 answers.',
    ],
    meaning: 'Low confidence goes with fear of falling and with restricted activity.',
    method: 'The mean of the answered items of the ABC scale, in adapted wording.',
    metrics: { confidencePercent: 'Balance confidence', answeredCount: 'Questions answered' },
    activities: 'Confidence by activity',
    skipped: 'Skipped',
    lowest: 'Lowest',
} as const;
