import { useState } from 'react';

import { SegmentedControl } from '@/components/forms/segmented-control';
import { Footnote } from '@/components/primitives/card';
import { sumFileSizes } from '@/export/archive';
import type { SizedFile } from '@/export/archive';
import { t } from '@/locale';
import { formatFileSize, joinParts } from '@/locale/format';

import { DestinationList } from './destination-list';
import { FilePicker } from './file-picker';
import type { ExportRequest } from './use-export';

export interface ExportSelection {
    /** Null for a study export. */
    subjectId: string | null;
    content?: ExportRequest['content'];
    /** The files selected at first; all of them by default. */
    assessmentIds?: string[];
}

interface ExportOptionsProps extends ExportSelection {
    files: SizedFile[];
    onExport: (request: ExportRequest) => void;
    onClose: () => void;
}

type Scope = 'single' | 'all' | 'chosen';

const CONTENT_CHOICES = (['recordings', 'report'] as const).map((value) => ({
    value,
    label: t(`exporting.contents.${value}`),
}));

function listScopes(initialIds: string[] | undefined): Scope[] {
    if (initialIds === undefined) {
        return ['all', 'chosen'];
    }
    return initialIds.length === 1 ? ['single', 'all', 'chosen'] : ['chosen', 'all'];
}

function describeSelection(files: SizedFile[], availableCount: number): string {
    if (files.length === 0) {
        return t(availableCount === 0 ? 'exporting.nothingToExport' : 'exporting.nothingChosen');
    }
    return joinParts(
        files.length === 1
            ? `${files[0].fileName}.csv`
            : t('exporting.fileCount', { count: files.length }),
        formatFileSize(sumFileSizes(files)),
        files.length > 1 && t('exporting.asZip'),
    );
}

export function ExportOptions(props: ExportOptionsProps) {
    const { subjectId, files, onExport, onClose } = props;
    // A repeated export may name results that have been deleted since.
    const initialIds = props.assessmentIds?.filter((id) => files.some((file) => file.id === id));
    const scopes = listScopes(initialIds);
    const [content, setContent] = useState(props.content ?? 'recordings');
    const [scope, setScope] = useState(scopes[0]);
    const [chosenIds, setChosenIds] = useState(initialIds ?? []);
    const scopeIds = new Set(scope === 'single' ? initialIds : chosenIds);
    const selectedFiles = files.filter(({ id }) => scope === 'all' || scopeIds.has(id));
    const assessmentIds = content === 'report' ? [] : selectedFiles.map(({ id }) => id);

    return (
        <>
            {content !== 'study' && (
                <SegmentedControl
                    label={t('exporting.content')}
                    choices={CONTENT_CHOICES}
                    value={content}
                    onChange={setContent}
                />
            )}
            {content === 'recordings' && (files.length > 1 || scope === 'chosen') && (
                <SegmentedControl
                    label={t('exporting.scope')}
                    choices={scopes.map((value) => ({
                        value,
                        label: t(`exporting.scopes.${value}`),
                    }))}
                    value={scope}
                    onChange={setScope}
                />
            )}
            {content === 'recordings' && scope === 'chosen' && (
                <FilePicker files={files} chosenIds={chosenIds} onChange={setChosenIds} />
            )}
            <Footnote>
                {content === 'report'
                    ? t('exporting.reportDescription')
                    : describeSelection(selectedFiles, files.length)}
            </Footnote>
            <DestinationList
                content={content}
                disabled={content !== 'report' && assessmentIds.length === 0}
                onSelect={(destination) =>
                    onExport({ subjectId, content, assessmentIds, destination })
                }
                onClose={onClose}
            />
        </>
    );
}
