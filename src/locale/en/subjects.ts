export const subjects = {
    title: 'Subjects',
    add: 'Add subject',
    search: 'Search by code',
    clearSearch: 'Clear search',
    assessed: 'Assessed {{date}}',
    added: 'Added {{date}}',
    filter: 'Filter by risk',
    all: 'All',
    sort: 'Sort subjects',
    orders: { lastAssessed: 'Last assessed', code: 'Code', risk: 'Highest risk first' },
    empty: {
        title: 'No subjects yet – add one to start.',
        message: 'Give each person a code, then measure their gait, balance and fall risk.',
    },
    noMatch: {
        title: 'No subject matches',
        message: 'Check the code, or show all subjects.',
        action: 'Show all subjects',
    },
    draft: 'Unsaved recording',
} as const;

export const subjectForm = {
    addTitle: 'New subject',
    editTitle: 'Edit subject',
    code: 'Code',
    codeHint: 'It appears in file names and exports, so use a code and not a name.',
    renameHint: 'Files that are already saved keep the code they were saved with.',
    codePlaceholder: 'e.g. S-001',
    codeRequired: 'Enter a code.',
    codeUsed: 'This code is already used. Choose another.',
    codeInvalid: 'Code cannot hold tabs, line breaks or invisible characters.',
    birthYear: 'Birth year',
    sex: 'Sex',
    sexHint: 'Birth year and sex let Plumbline show typical walking speeds.',
    sexes: { F: 'Female', M: 'Male', other: 'Other', unknown: 'Unknown' },
    height: 'Height',
    notes: 'Notes',
    delete: 'Delete subject',
    confirmDelete: {
        title: 'Delete this subject?',
        message:
            'All their assessments, recordings and falls will be removed from this phone, ' +
            'including files still waiting to upload. This cannot be undone.',
        confirm: 'Delete',
    },
} as const;

export const subjectDetail = {
    born: 'born {{birthYear}}',
    edit: 'Edit subject',
    startModule: '{{name}} test',
    moreTests: 'More tests',
    history: 'History',
    noHistory: 'No tests yet. Choose one above to begin.',
    progressSubtitle: 'Trends, change and report',
    fallsSubtitle: 'Log a fall, with or without injury',
} as const;

export const overall = {
    title: 'Overall fall risk',
    notTested: 'No test has been run yet.',
    incomplete: 'Add an ABC, walking or Timed Up and Go result to complete it.',
    injuriousFall: 'Fall with injury',
    repeatedFalls: 'Repeated falls',
    outdated: 'over 12 months old',
    fallCount_zero: 'No falls logged in 12 months',
    fallCount_one: '{{count}} fall in 12 months',
    fallCount_other: '{{count}} falls in 12 months',
} as const;
