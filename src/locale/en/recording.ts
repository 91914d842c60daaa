export const setup = {
    start: 'Start',
    protocol: 'How to run it',
    soundOff: 'Sound is off, so no tone will mark the start and the end. Turn it on in Settings.',
    motionDenied: {
        title: 'Motion access needed',
        message:
            'This test reads the phone’s motion sensors. Allow Motion & Fitness for Plumbline in ' +
            'the system settings, then come back. The ABC questionnaire works without it.',
        action: 'Open system settings',
    },
    motionUnavailable: {
        title: 'No motion sensor',
        message: 'This phone has no accelerometer, so it can only run the ABC questionnaire.',
    },
} as const;

/** Per parameter: its field label, its options, and how each value reads in a description. */
export const params = {
    distanceM: { label: 'Distance', description: '{{value}}\u00a0m' },
    durationS: { label: 'Duration' },
    phonePosition: {
        label: 'Phone position',
        options: { waist: 'Waist', hand: 'Hand', operator: 'Operator' },
        description_waist: 'phone at the waist',
        description_hand: 'phone in the hand',
        description_operator: 'operator holds the phone',
    },
    walkingAid: {
        label: 'Walking aid',
        options: { none: 'None', cane: 'Cane', walker: 'Walker', other: 'Other' },
        description_cane: 'with a cane',
        description_walker: 'with a walker',
        description_other: 'with another aid',
    },
    eyes: {
        label: 'Eyes',
        options: { open: 'Open', closed: 'Closed' },
        description: 'eyes {{value}}',
    },
    feet: {
        label: 'Feet',
        options: { apart: 'Apart', together: 'Together' },
        description: 'feet {{value}}',
    },
    surface: {
        label: 'Surface',
        options: { firm: 'Firm', foam: 'Foam' },
        description: '{{value}}',
    },
} as const;

export const placements = {
    lowerBack: {
        title: 'Phone on the lower back',
        message: 'Strap it firmly, screen facing out. Tones mark the start and the end.',
    },
    waist: {
        title: 'Phone at the waist',
        message:
            'Strap it firmly at the back of the belt, screen facing out, so you can reach Stop.',
    },
    hand: {
        title: 'Phone in the subject’s hand',
        message: 'They hold it steady in front of them, with the screen where you can reach Stop.',
    },
    handedOver: {
        title: 'The subject holds the phone',
        message: 'They see only the questions, one at a time, in large text.',
    },
    operator: {
        title: 'You hold the phone',
        message: 'It works as a stopwatch: you get the velocity, but no step measures.',
    },
} as const;

export const recording = {
    getReady: 'Get ready',
    remaining: 'remaining',
    timeProgress: 'Test time',
    stop: 'Stop',
    slideToStop: 'Slide to stop',
    timeByHand: 'The phone cannot detect the end. Slide to stop when the subject is seated.',
    endEarly: 'End test early',
    notCompleted: 'Subject could not complete',
    endEarlyQuestion: {
        title: 'End this test?',
        message:
            'If the subject lost balance or gave up, it is saved as high risk with the time held.',
        keepGoing: 'Keep recording',
    },
    aborted: {
        sensorStalled: {
            title: 'The sensor stopped',
            message:
                'No motion data arrived for a second, so the test was discarded. Try again. If it ' +
                'repeats, run the sensor check in Settings.',
        },
        backgrounded: {
            title: 'Test discarded',
            message:
                'Plumbline left the screen during the test, and the phone pauses its sensors ' +
                'then. Nothing was saved. Keep the app open and try again.',
        },
    },
} as const;

export const review = {
    computing: 'Computing…',
    paused: 'This recording has not been saved yet.',
    resume: 'Compute result',
    failed: 'The result could not be computed. The recording is still here.',
    memoryOnly: 'Storage could not be written, so keep Plumbline open until this is saved.',
    recovered: {
        title: 'Unsaved recording',
        message: '{{date}}. It was kept so that you can save or discard it.',
    },
    unreadable: {
        title: 'This recording cannot be opened',
        message: 'Its file could not be read. Try again, or discard it.',
    },
    title: 'Save recording',
    sampleCount_one: '{{count}} sample',
    sampleCount_other: '{{count}} samples',
    fileName: 'File name',
    fileNameHint: 'Letters, digits, - and _ only',
    fileNameRequired: 'Enter a file name.',
    fileNameSpace: 'A file name cannot hold a space. Use - or _ instead.',
    fileNameCharacter: 'A file name cannot hold “{{character}}”. Use letters, digits, - and _.',
    kept: 'The recording is kept until you save or discard it.',
    confirmDiscard: {
        title: 'Discard this recording?',
        message: 'It will not be saved, and cannot be recovered.',
        confirm: 'Discard',
    },
    leaveQuestion: {
        title: 'Leave without saving?',
        message: 'You can keep the recording and save it later from the subject’s page.',
        keep: 'Keep for later',
    },
    completionQuestion: {
        title: 'Did the subject complete the test?',
        message: 'If so, your time counts. If not, it is saved as high risk without a time.',
        completed: 'Completed',
    },
    tooQuick: '{{duration}} is faster than people can complete this test.',
    earlyStopQuestion: {
        title: 'Was Stop pressed by mistake?',
        confirm: 'Discard',
        cancel: 'Keep result',
    },
} as const;

export const questionnaire = {
    position: 'Question {{number}} of {{total}}',
    skip: 'Skip',
    clear: 'Clear',
    next: 'Next',
    finish: 'Finish',
    slider: 'Confidence',
    unanswered: 'Slide, or press −\u00a0or\u00a0+',
    confirmLeave: {
        title: 'Discard the questionnaire?',
        message: 'The answers given so far will not be saved.',
        confirm: 'Discard',
        cancel: 'Keep answering',
    },
    tooFewAnswers: {
        title: 'Some questions were skipped',
        message: 'A score needs {{minimum}} answers, and {{answeredCount}} were given.',
        review: 'Answer skipped questions',
        finish: 'Finish without a score',
    },
} as const;

export const sequence = {
    name: 'Balance sequence',
    purpose: 'Four guided stances (mCTSIB)',
    position: 'Trial {{number}} of {{total}}',
    conditions: {
        'open-firm': 'Eyes open, firm ground',
        'closed-firm': 'Eyes closed, firm ground',
        'open-foam': 'Eyes open, on foam',
        'closed-foam': 'Eyes closed, on foam',
    },
    eyes: {
        open: 'They look straight ahead',
        closed: 'They close their eyes before the start tone and keep them closed',
    },
    surface: {
        firm: 'The subject stands on the floor, feet hip-width apart, arms at the sides.',
        foam: 'Help the subject onto the foam pad, feet hip-width apart, arms at the sides.',
    },
    instructions: '{{surface}} {{eyes}} for {{durationS}} seconds, until the long tone.',
    rest: 'Trial saved. Let the subject rest: {{remainingS}} s',
    rested: 'Trial saved. Continue when the subject is ready.',
    start: 'Start trial',
    skip: 'Skip',
    repeatTrial: 'Repeat {{condition}}',
    lostBalance: 'Lost balance',
    skipped: 'Skipped',
    pending: 'To do',
    current: 'Next',
    finished: 'Sequence finished',
    showSummary: 'Show summary',
    resumed: 'Continuing the sequence from {{time}}.',
    failed: '{{condition}}: {{message}}',
    startNew: 'Start a new sequence',
    lastSummary: 'Last summary',
    notRecorded: 'Not recorded',
    summarySubtitle: 'Sway area relative to eyes open on firm ground',

    ratio: '{{ratio}}×',
    noRatio: 'No reference',
    explanation:
        'More sway with eyes closed points to reliance on vision; on foam, to reliance on ' +
        'sensation from the feet. The ratios have no validated limits. The charts share one ' +
        'scale: forward is up, and the outer ring is {{radiusMps2}} m/s².',
} as const;
