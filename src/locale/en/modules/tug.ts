export const tug = {
    name: 'TUG',
    title: 'Timed Up and Go',
    purpose: 'Rise, walk 3 m, turn, return and sit',
    protocol: [
        'The subject sits in an armchair, with a line on the floor 3 m away.',
        'At the start tone they stand, walk to the line at their usual pace, turn, walk back and sit.',
        'The phone ends the test when they are seated. You can also slide to stop.',
    ],
    safety: 'Walk beside the subject, hands free to guard.',
    meaning: 'A longer time goes with reduced mobility and falls.',
    method: 'The time from the start tone to seat contact, detected by the phone or stopped by hand.',
    metrics: { durationS: 'Total time', peakTurnVelocityDegps: 'Peak turn velocity' },
    phases: {
        standUp: 'Stand up',
        walkOut: 'Walk out',
        turn: 'Turn',
        walkBack: 'Walk back',
        turnAndSit: 'Turn and sit',
    },
    currentPhase: 'Phase',
} as const;
