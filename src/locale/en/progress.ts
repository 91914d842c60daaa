export const progress = {
    title: 'Progress',
    module: 'Test',
    series: 'Conditions',
    report: 'Report',
    results: 'Results',
    startTest: 'Start a test',
    fallLegend: '▲ marks a fall.',
    tapHint: 'Tap a point to open its result. The bands are today’s thresholds.',
    summary_one: '{{metric}}: one result, {{last}}',
    summary_other: '{{metric}} over {{count}} results, from {{first}} to {{last}}',
    single: 'This is the baseline. Repeat the test under the same conditions to see change.',
    notCompleted:
        'The subject could not complete the latest test ({{date}}), so the chart has no point for it.',
    empty: {
        title: 'No {{name}} results yet',
        message: 'The first result becomes the baseline that later tests are compared with.',
    },
    norm: {
        label: 'Typical for {{group}} {{ages}}',
        groups: { F: 'women', M: 'men' },
        ages: '{{minAgeYears}}–{{maxAgeYears}}',
        oldestAges: '{{minAgeYears}}+',
        source:
            'The mean of healthy people (Bohannon and Andrews 2011), not a percentile. A short ' +
            'walk from a standing start reads lower.',
    },
} as const;

export const change = {
    baseline: '{{difference}} since baseline',
    previous: '{{difference}} since {{date}}',
    verdicts: {
        improvement: 'A meaningful improvement',
        decline: 'A meaningful decline',
        withinLimit: 'Too small to be sure',
        unrated: 'No published limit for meaningful change',
    },
    differentAid: 'different walking aid',
} as const;

export const falls = {
    title: 'Falls',
    add: 'Add fall',
    editTitle: 'Edit fall',
    injured: 'Injured',
    notInjured: 'Not injured',
    rule: 'One fall with injury, or two falls, in 12 months makes the overall risk high.',
    empty: {
        title: 'No falls logged',
        message: 'Ask about falls in the last year. They count toward the overall risk.',
    },
    date: 'Date',
    day: 'Day',
    month: 'Month',
    year: 'Year',
    dateHint: 'If the day is not known, use the nearest estimate.',
    invalidDate: 'Enter a real date, such as day 5, month 3, year {{year}}.',
    beforeBirth: 'The year cannot be before the subject’s birth year, {{birthYear}}.',
    futureDate: 'The date cannot be in the future.',
    injury: 'Injury',
    injuryRequired: 'Choose whether the subject was injured.',
    note: 'Note',
    delete: 'Delete fall',
    confirmDelete: {
        title: 'Delete this fall?',
        message: 'It will no longer count toward the overall risk.',
        confirm: 'Delete',
    },
} as const;
