import { gait } from '../result';

export const dynamic = {
    name: 'Dynamic',
    title: 'Dynamic stability',
    purpose: 'How steady walking is over many strides',
    protocol: [
        'Choose a long, level route with wide turns.',
        'The subject walks at their usual pace without stopping. At least 30 strides in a row are needed.',
        'The test ends itself, or you can press Stop at any time.',
    ],
    meaning: 'A high exponent is unusual for older adults. It does not predict falls.',
    method:
        'The maximum Lyapunov exponent of vertical acceleration over windows of 30 strides. Higher ' +
        'is less stable.',
    metrics: {
        lyapunovExponent: 'Lyapunov exponent',
        strideCount: 'Strides found',
        windowCount: 'Windows of 30 strides used',
        ...gait.metrics,
    },
    failures: {
        recordingTooShort:
            'Strides found: {{strideCount}}. At least 30 are needed, so walk for longer.',
    },
    stepEstimate: 'Steps (estimate)',
    longestRun: 'Longest unbroken run',
    runProgress: '{{strideCount}} of {{requiredCount}} strides',
    runComplete: '{{strideCount}} strides, enough',
    divergence: 'Mean divergence',
    divergenceUnit: 'log distance by stride',
    divergenceNote: 'The exponent is the slope of the dashed line, over half a stride.',
    divergenceSummary: 'Mean divergence curve with its fitted line, of slope {{exponent}}',
} as const;
