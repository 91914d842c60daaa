export const result = {
    score: 'Risk score out of 100',
    provisional: 'Thresholds are provisional.',
    interpretation: {
        low: '{{value}} is in the low-risk range ({{lowRange}}).',
        moderate: '{{value}} lies between low risk ({{lowRange}}) and high risk ({{highRange}}).',
        high: '{{value}} is in the high-risk range ({{highRange}}).',
    },
    ranges: {
        above: 'over {{limit}}',
        atLeast: '{{limit}} or more',
        below: 'under {{limit}}',
        atMost: '{{limit}} or less',
    },
    notCompleted: 'Could not complete',
    notCompletedMessage:
        'The subject could not complete this test, which counts as high risk. It ended after ' +
        '{{duration}}.',
    endedAfter: 'Ended after',
    noRisk: 'There is no risk level; the raw data is kept.',
    timedBy: {
        label: 'Ended by',
        phone: 'Phone, at seat contact',
        operator: 'Operator, by hand',
    },
    note: 'Note',
    addNote: 'Add a note',
    editNote: 'Edit note',
    noteHint: 'Notes stay out of the CSV. They appear in the report.',
    recorded: 'Recorded {{date}}',
    sequence: 'Part of a balance sequence',
    delete: 'Delete result',
    deleteUnsent:
        'Its upload has not gone through and will be cancelled. Its recording will be removed from this phone. This cannot be undone.',
    confirmDelete: {
        title: 'Delete this result?',
        message: 'Its recording will be removed from this phone. This cannot be undone.',
        confirm: 'Delete',
    },
} as const;

export const failures = {
    durationTooShort: {
        title: 'Invalid time',
        message: 'Stop came too soon after the start for a valid time. Nothing was saved.',
    },
    durationTooLong: {
        title: 'Invalid time',
        message: 'The test ran past its time limit. Nothing was saved.',
    },
    sampleRateTooLow: {
        title: 'Sampling too slow',
        message: 'The phone gave fewer than 25 samples a second. Run the sensor check in Settings.',
    },
    tooManyGaps: {
        title: 'Too many gaps',
        message:
            'Too much of the recording is missing. Close other apps, turn off battery saving ' +
            'and repeat the test.',
    },
    implausibleSignal: {
        title: 'Unusable signal',
        message:
            'The sensor values are not those of a worn phone. Run the sensor check in Settings.',
    },
    phoneNotWorn: {
        title: 'Phone not worn',
        message:
            'The phone lay flat or did not move. Strap it to the lower back and repeat the test.',
    },
    incomplete: {
        title: 'Incomplete',
        message: 'Only {{answeredCount}} of 16 questions were answered. A score needs 12.',
    },
    recordingTooShort: {
        title: 'Recording too short',
        message: 'There is too little signal for a result. Repeat the test.',
    },
    tooManyPauses: {
        title: 'Too many pauses',
        message:
            'There were {{strideCount}} strides, but at most {{longestRunStrideCount}} without a ' +
            'pause, and 30 in a row are needed. Choose a longer route with wider turns.',
    },
    gyroscopeMissing: {
        title: 'No gyroscope',
        message: 'This phone cannot detect the end of the test. Repeat it and stop by hand.',
    },
    endNotDetected: {
        title: 'End not detected',
        message: 'The phone did not detect the subject sitting down. Repeat it, or stop by hand.',
    },
} as const;

export const qualityFlags = {
    lowSampleRate: 'The phone sampled more slowly than the rate in Settings.',
    gaps: 'The recording has at least one gap of over 0.1 s.',
    largeMovement: 'There was large movement, such as a step or a loose strap.',
    singleWindow: 'The exponent comes from a single run of 30 strides, so it is less certain.',
    movementsMissing:
        'The phone did not detect every part of this test before it was stopped by hand.',
    adaptedWording: 'Adapted wording: these prompts are not the original ABC scale’s.',
} as const;

export const gait = {
    title: 'Gait',
    stepsMarked: 'Dots mark foot contacts.',
    omitted: 'Not shown: {{metrics}}. {{reason}}',
    omissionReasons: {
        operatorHeldPhone: 'The operator held the phone.',
        unusableSignal: 'The phone gave too few samples.',
        noWalking: 'No walking was detected.',
        tooFewSteps: 'Too few steps were detected.',
        tooFewStrides: 'These need 30 strides.',
    },
    metrics: {
        stepCount: 'Steps',
        cadenceStepsPerMin: 'Cadence',
        strideTimeS: 'Stride time',
        stepLengthM: 'Step length',
        strideTimeVariabilityPercent: 'Stride time variability',
        stepRegularity: 'Step regularity',
        strideRegularity: 'Stride regularity',
    },
} as const;
