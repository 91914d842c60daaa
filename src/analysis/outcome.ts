/** Why an analysis gives no metric. */
export type FailureReason =
    | 'durationTooShort'
    | 'durationTooLong'
    | 'sampleRateTooLow'
    | 'tooManyGaps'
    | 'implausibleSignal'
    | 'phoneNotWorn'
    | 'incomplete'
    | 'recordingTooShort'
    | 'tooManyPauses'
    | 'gyroscopeMissing'
    | 'endNotDetected';

export const QUALITY_FLAGS = [
    'lowSampleRate',
    'gaps',
    'largeMovement',
    'singleWindow',
    'movementsMissing',
    'adaptedWording',
] as const;

/** A caveat on a result that is still valid. */
export type QualityFlag = (typeof QUALITY_FLAGS)[number];

/**
 * `valid` carries the primary metric. `failed` is stored with its raw data and no risk; its results
 * hold only what explains the failure. `invalid` is not stored.
 */
export type AnalysisOutcome<Results> =
    | { status: 'valid'; results: Results; qualityFlags: QualityFlag[] }
    | {
          status: 'failed' | 'invalid';
          failureReason: FailureReason;
          results?: Results;
          qualityFlags?: QualityFlag[];
      };
