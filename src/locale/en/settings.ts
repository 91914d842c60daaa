export const settings = {
    title: 'Settings',
    sampleRate: {
        title: 'Sampling rate',
        options: {
            '50Hz': 'Files half the size; suits older phones',
            '100Hz': 'The most detail for step timing',
        },
        note: 'The rate applies to new recordings. Results at both rates can be compared.',
    },
    theme: {
        title: 'Theme',
        options: { system: 'System', light: 'Light', dark: 'Dark' },
    },
    sound: {
        title: 'Sound',
        on: 'On',
        off: 'Off',
        note:
            'Tones mark the countdown, the start and the end, even in silent mode. They follow ' +
            'the media volume. With sound off, the phone only vibrates, and not at the start.',
    },
    thresholds: {
        title: 'Risk thresholds',
        note: 'New results use these limits. Saved results keep the limits that they were rated with.',
        summary: 'Low {{lowRange}} · High {{highRange}}',
        edited: 'Edited',
        lowLimit: 'Low-risk limit',
        highLimit: 'High-risk limit',
        defaultHint: 'Default: {{range}}',
        mustBeAbove: 'Low-risk limit must be above the high-risk limit.',
        mustBeBelow: 'Low-risk limit must be below the high-risk limit.',
        reset: 'Reset thresholds',
        confirmReset: {
            title: 'Reset all thresholds?',
            message: 'Every test returns to its default limits. Saved results do not change.',
            confirm: 'Reset',
        },
    },
    cloud: {
        title: 'Cloud upload',
        off: 'Not set up',
        intro: 'Recordings go only to your own server, and only when you export them to the cloud.',
        url: 'Server address',
        urlPlaceholder: 'https://example.org/upload',
        urlHint: 'Leave it empty to turn cloud upload off.',
        problems: {
            tooLong: 'Server address can have at most {{maxLength}} characters.',
            malformed: 'Enter an address such as https://example.org/upload.',
            credentials: 'Remove the user name and password from the address. Use a token instead.',
            insecure: 'Use https. Plain http is allowed only for servers on your local network.',
        },
        token: 'Access token',
        tokenHint:
            'Optional. It is kept in the phone’s keychain and sent to this server alone; another server needs its own.',
        tokenInvalid: 'Access token can hold only visible ASCII characters, without spaces.',
        test: 'Test connection',
        testHint: 'The test sends no patient data.',
        testPassed: 'The server accepted the test.',
    },
    sensorCheck: {
        title: 'Sensor check',
        introTitle: 'Is this phone fit for testing?',
        intro: 'Lay the phone on a steady table and leave it alone. The check takes a few seconds.',
        start: 'Start check',
        repeat: 'Check again',
        running: 'Measuring…',
        interrupted: 'The check was interrupted because Plumbline left the screen.',
        rate: 'Sampling rate',
        rateValue: '{{measured}} of {{target}} Hz',
        jitter: 'Jitter',
        gaps: 'Gaps over 0.1 s',
        noise: 'Noise',
        swayFloor: 'Sway from noise',
        gyroscope: 'Gyroscope',
        present: 'Present',
        absent: 'Absent',
        noGyroscope: 'Without a gyroscope, Timed Up and Go is timed by hand.',
        verdicts: {
            fit: { title: 'Fit for testing', message: 'Rate, gaps and noise are within limits.' },
            limited: {
                title: 'Usable, with quality flags',
                message:
                    'The phone samples slowly or with gaps. Turn off battery saving, or choose 50 Hz.',
            },
            noisy: {
                title: 'Too much movement or noise',
                message:
                    'If the phone was touched, check again. If not, its noise would inflate sway.',
            },
            unfit: {
                title: 'Not fit for testing',
                message:
                    'The sensor gives too little usable data. Turn off battery saving and check again.',
            },
        },
    },
    about: {
        title: 'About',
        version: 'Plumbline {{appVersion}}, a gait, balance and fall-risk monitor',
        disclaimerTitle: 'Not a diagnosis',
        disclaimer:
            'Plumbline supports clinical judgement and does not replace it. It is not a certified ' +
            'medical device, and its thresholds are provisional.',
        meaning: 'What the numbers mean',
        scoreTitle: 'Risk score',
        score:
            'A scale from 0 to 100 that places a result between its limits. It is not a ' +
            'probability of falling. The overall risk is the highest level among the latest results.',
        privacyTitle: 'Your data',
        privacy:
            'Everything stays on this phone until you export it. On an iPhone, device backups ' +
            'include it. Uninstalling the app erases it.',
        creditsTitle: 'Credits',
        credits:
            'ABC scale: Powell and Myers 1995, copyrighted; its use needs the author’s permission. ' +
            'Lyapunov exponent: Rosenstein 1993 and Bruijn 2013. Walking norms: Bohannon and ' +
            'Andrews 2011. Meaningful change: Perera 2006, Steffen and Seney 2008. Falls rule: ' +
            'World Falls Guidelines 2022. Checked on public recordings from Sint Maartenskliniek, ' +
            'Kiel University, Voisard et al., the Oxford Step Counter and DISPEL. Typeface: Inter. ' +
            'Icons: Lucide.',
    },
} as const;
