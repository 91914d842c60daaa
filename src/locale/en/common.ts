export const common = {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    decrease: 'Decrease',
    discard: 'Discard',
    done: 'Done',
    goToSubjects: 'Go to subjects',
    increase: 'Increase',
    loading: 'Loading',
    ok: 'OK',
    optional: 'Optional',
    retry: 'Try again',
    save: 'Save',
    today: 'today',
    yesterday: 'yesterday',
    discardChanges: {
        title: 'Discard your changes?',
        message: 'What you typed has not been saved.',
        confirm: 'Discard',
        cancel: 'Keep editing',
    },
} as const;

export const tabs = {
    subjects: 'Subjects',
    exports: 'Exports',
    settings: 'Settings',
    pendingUploads_one: 'Exports, {{count}} upload pending',
    pendingUploads_other: 'Exports, {{count}} uploads pending',
} as const;

export const errors = {
    notFound: {
        title: 'Nothing here',
        message: 'This page does not exist, or what it showed has been deleted.',
    },
    read: {
        title: 'This could not be read',
        message: 'Your data has not been changed. Try again, or restart the app.',
    },
    render: {
        title: 'Something went wrong',
        message: 'This screen could not be shown. Saved results and unsaved recordings are kept.',
    },
    startup: {
        title: 'Plumbline could not start',
        message:
            'Its data could not be opened, and nothing has been deleted. Free some storage on ' +
            'this phone and try again. Do not uninstall the app: that would erase your records.',
    },
    write: {
        title: 'Not saved',
        storageFull: 'This phone’s storage is full. Free some space, then try again.',
        other: 'The phone’s storage could not be written. Try again.',
    },
} as const;

export const validation = {
    numberRange: '{{label}} must be a number from {{min}} to {{max}}.',
    wholeNumber: '{{label}} must be a whole number.',
    decimals_one: '{{label}} can have at most {{count}} decimal.',
    decimals_other: '{{label}} can have at most {{count}} decimals.',
    tooLong: '{{label}} can have at most {{maxLength}} characters.',
} as const;

export const levels = {
    low: 'Low',
    moderate: 'Moderate',
    high: 'High',
    incomplete: 'Incomplete',
    failed: 'Failed',
    notTested: 'Not tested',
} as const;

export const units = {
    count: '',
    ratio: '',
    percent: '%',
    percentagePoints: 'points',
    s: 's',
    ms: 'ms',
    hz: 'Hz',
    m: 'm',
    cm: 'cm',
    mps: 'm/s',
    mps2: 'm/s²',
    mps3: 'm/s³',
    m2ps4: 'm²/s⁴',
    degps: '°/s',
    perStride: '/stride',
    stepsPerMin: 'steps/min',
    kilobytes: 'kB',
    megabytes: 'MB',
} as const;

export const charts = {
    gauge: 'Risk gauge: score {{score}} out of 100, {{level}}',
    forward: 'Forward',
    back: 'Back',
    left: 'Left',
    right: 'Right',
    vertical: 'Vertical acceleration',
    verticalSummary: 'Vertical acceleration from {{startS}} to {{endS}} seconds',
    liveSummary: 'Live trace of the vertical acceleration',
    earlier: 'Earlier',
    later: 'Later',
    window: '{{startS}}–{{endS}} s of {{totalS}} s',
    unusable: 'The phone delivered too few samples to draw this recording.',
    missingFile: 'The recording’s file is missing or unreadable. The stored result is unaffected.',
} as const;
