import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { Metric, ModuleParams, ModuleResults, Unit } from '@/analysis/module';
import type { NumberRange } from '@/components/forms/schemas';
import type { Assessment } from '@/crud/assessments';

export type Placement = 'lowerBack' | 'waist' | 'hand' | 'operator' | 'handedOver';

/** A parameter on the setup screen. Its wording is under `params.<name>` in the locale. */
export type SetupField = {
    name: string;
    /** Starts from this subject's last test. Other fields start from the operator's last choice. */
    isPerSubject?: boolean;
} & (
    | { options: readonly string[] }
    | { range: NumberRange; step: number; decimals: number; unit: Unit }
);

export interface RecordingView<Params, Results, Live> {
    getPlacement(params: Params): Placement;
    /** `stopwatch` shows hundredths; `countdown` shows the time left to the limit. */
    timer: 'stopwatch' | 'countdown';
    /** With `none`, only the time limit ends the test. */
    stopControl: 'button' | 'slider' | 'none';
    /**
     * The phone detects the end, with a chair back against its screen. Close is hidden, and a stop by
     * hand asks whether the test was completed.
     */
    endsSeated?: boolean;
    /** `values` is null until the module's live monitor has reported. */
    LiveView(props: { values: Live | null }): ReactNode;
    /** Why a result suggests that Stop was pressed by mistake, if it does. */
    getStopWarning?(results: Results): string | null;
}

/** How the shared screens present one module. The analysis side is `AssessmentModule`. */
export interface ModuleView<Params = ModuleParams, Results = ModuleResults, Live = unknown> {
    icon: LucideIcon;
    section: 'core' | 'more';
    setupFields: SetupField[];
    /** Omitted for a questionnaire. */
    recording?: RecordingView<Params, Results, Live>;
    /** Metrics that `ResultDetails` shows, and the metrics table therefore leaves out. */
    detailMetrics?: Metric[];
    ResultDetails(props: { assessment: Assessment<Params, Results> }): ReactNode;
}
