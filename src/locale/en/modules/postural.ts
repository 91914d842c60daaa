export const postural = {
    name: 'Postural',
    title: 'Postural stability',
    purpose: 'Body sway while standing still',
    protocol: [
        'The subject stands still, arms at the sides, without talking.',
        'The test ends itself with a long tone.',
    ],
    safety: 'Stay within reach, ready to steady the subject.',
    meaning: 'The sway limits have not been validated against falls.',
    method:
        'Horizontal acceleration of the lower back, low-passed at 3.5 Hz. Sway velocity is its ' +
        'path length per second; the area is its 95% ellipse.',
    metrics: {
        swayVelocityMps3: 'Sway velocity',
        swayAreaM2ps4: 'Sway area',
        pathLengthMps2: 'Path length',
        anteroposteriorRmsMps2: 'AP RMS',
        mediolateralRmsMps2: 'ML RMS',
    },
    variants: {
        'open-apart-firm': 'Eyes open, feet apart, firm',
        'closed-apart-firm': 'Eyes closed, feet apart, firm',
        'open-together-firm': 'Eyes open, feet together, firm',
        'closed-together-firm': 'Eyes closed, feet together, firm',
        'open-apart-foam': 'Eyes open, feet apart, foam',
        'closed-apart-foam': 'Eyes closed, feet apart, foam',
        'open-together-foam': 'Eyes open, feet together, foam',
        'closed-together-foam': 'Eyes closed, feet together, foam',
    },
    stabilogram: 'Stabilogram',
    stabilogramSummary: 'Stabilogram: the sway path seen from above, with its 95% ellipse',
    ellipse: 'The dashed line is the 95% ellipse.',
    anteroposterior: 'Forward and back (AP)',
    mediolateral: 'Side to side (ML)',
    overTimeSummary: '{{direction}}: acceleration over time',
} as const;
