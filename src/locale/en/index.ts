import { abcPrompts } from './abc-prompts';
import { charts, common, errors, levels, tabs, units, validation } from './common';
import { exporting, report } from './exports';
import { abc } from './modules/abc';
import { chairStand } from './modules/chair-stand';
import { dynamic } from './modules/dynamic';
import { postural } from './modules/postural';
import { tug } from './modules/tug';
import { walking } from './modules/walking';
import { change, falls, progress } from './progress';
import { params, placements, questionnaire, recording, review, sequence, setup } from './recording';
import { failures, gait, qualityFlags, result } from './result';
import { settings } from './settings';
import { overall, subjectDetail, subjectForm, subjects } from './subjects';

export const en = {
    ...{ common, errors, levels, tabs, units, validation, charts },
    ...{ subjects, subjectForm, subjectDetail, overall },
    ...{ setup, params, placements, recording, review, questionnaire, abcPrompts, sequence },
    ...{ result, failures, qualityFlags, gait },
    ...{ progress, change, falls, exporting, report, settings },
    modules: { abc, walking, postural, dynamic, tug, chairStand },
} as const;
