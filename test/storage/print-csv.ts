// Prints the CSV of a walk. A test runs it as a process, because jest cannot change the time zone.
import { runToCompletion } from '@/analysis/computation';
import { walkingModule } from '@/analysis/modules/walking';
import { formatAssessmentCsv } from '@/recording/assessment-csv';

import { FakeSystem } from '../../dev/fakes/system';
import { generateWalk } from '../../dev/signals/walking';
import { createEvaluatedDraft } from '../../scripts/bench/drafts';

const draft = createEvaluatedDraft(walkingModule, {
    samples: generateWalk({ durationS: 4.5 }).samples,
});
console.log(runToCompletion(formatAssessmentCsv(draft, 'S-001', new FakeSystem())));
