import { runInSlices } from '@/analysis/computation';
import type { Capture } from '@/analysis/module';
import { findModule, getModule } from '@/analysis/modules';
import type { ModuleId } from '@/analysis/modules';
import { findAssessment } from '@/crud/assessments';
import { findSubject } from '@/crud/subjects';
import type { AppServices } from '@/db/database';
import { formatCaptureRows, formatSummary } from '@/export/csv/format';
import { parseRecordingCsv } from '@/export/csv/parse';
import { readCapture, summarizeCapture } from '@/export/csv/summary';
import { createId } from '@/services/ids';
import type { FileStore } from '@/services/types';

import { writeFileAtomically } from './atomic-write';

/** What the path of a draft file tells. */
interface DraftInfo {
    /** Becomes the id of the assessment. */
    id: string;
    subjectId: string;
    moduleId: ModuleId;
    startedAt: string;
}

/** A finished recording that has not been saved or discarded. */
export interface Draft extends DraftInfo {
    capture: Capture;
    sequenceId: string | null;
}

const DRAFT_DIRECTORY = 'drafts';

export function getSubjectDraftDirectory(subjectId: string): string {
    return `${DRAFT_DIRECTORY}/${subjectId}`;
}

function getDraftPath({ id, subjectId, moduleId, startedAt }: DraftInfo): string {
    return `${getSubjectDraftDirectory(subjectId)}/${id}_${moduleId}_${Date.parse(startedAt)}.csv`;
}

function parseDraftName(subjectId: string, name: string): DraftInfo[] {
    const [, id, moduleId, startedAtMs] = /^([^_]+)_(\w+)_(\d+)\.csv$/.exec(name) ?? [];
    const module = findModule(moduleId);
    if (!module) {
        return [];
    }
    const startedAt = new Date(Number(startedAtMs)).toISOString();
    return [{ id, subjectId, moduleId: module.id, startedAt }];
}

/** The drafts of all subjects, newest first. */
export function listDrafts(documents: FileStore): DraftInfo[] {
    return documents
        .listNames(DRAFT_DIRECTORY)
        .flatMap((subjectId) =>
            documents
                .listNames(getSubjectDraftDirectory(subjectId))
                .flatMap((name) => parseDraftName(subjectId, name)),
        )
        .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
}

/** The drafts to offer: their subject exists, and no save has got as far as their row. */
export function listUnsavedDrafts({ database, documents }: AppServices) {
    return listDrafts(documents).flatMap((draft) => {
        const subject = findSubject(database, draft.subjectId);
        const isSaved = findAssessment(database, draft.id) !== null;
        return subject && !isSaved ? [{ ...draft, subjectCode: subject.code }] : [];
    });
}

export async function writeDraft(documents: FileStore, draft: Draft): Promise<void> {
    const { moduleId, capture, sequenceId } = draft;
    const rows = await runInSlices(formatCaptureRows(capture));
    const summary = { ...summarizeCapture(getModule(moduleId), capture), sequenceId };
    await writeFileAtomically(documents, getDraftPath(draft), rows + formatSummary(summary));
}

/** Stores a changed draft under a new id before removing the old one, so neither can be lost. */
export async function replaceDraft(
    documents: FileStore,
    draft: Draft,
    capture: Capture,
): Promise<Draft> {
    const replacement = { ...draft, capture, id: createId() };
    await writeDraft(documents, replacement);
    await removeDraft(documents, draft);
    return replacement;
}

export async function readDraft(documents: FileStore, info: DraftInfo): Promise<Draft> {
    const csv = await runInSlices(parseRecordingCsv(await documents.readText(getDraftPath(info))));
    const capture = readCapture(getModule(info.moduleId), csv);
    return { ...info, capture, sequenceId: csv.summary.sequenceId || null };
}

export async function removeDraft(documents: FileStore, info: DraftInfo): Promise<void> {
    await documents.remove(getDraftPath(info));
    const directory = getSubjectDraftDirectory(info.subjectId);
    if (documents.listNames(directory).length === 0) {
        await documents.remove(directory);
    }
}
