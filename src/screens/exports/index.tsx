import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { QueryGate } from '@/components/feedback/query-gate';
import { StateView } from '@/components/feedback/state-view';
import { ListScreen } from '@/components/layout/list-screen';
import { Group } from '@/components/primitives/group';
import { ListRow } from '@/components/primitives/list-row';
import { useExportRecords } from '@/hooks/use-records';
import { t } from '@/locale';

import { ExportSheet } from '../export-sheet';
import { ExportRow } from './export-row';
import type { ExportSelection } from '../export-sheet/export-options';

export function ExportsScreen() {
    const [selection, setSelection] = useState<ExportSelection | null>(null);
    return (
        <QueryGate query={useExportRecords()}>
            {(records) => (
                <ListScreen
                    left={null}
                    title={t('exporting.title')}
                    items={records}
                    renderItem={(record) => <ExportRow record={record} onRepeat={setSelection} />}
                    emptyState={
                        <StateView
                            icon={Share}
                            {...t('exporting.empty', { returnObjects: true })}
                        />
                    }
                >
                    <Group>
                        <ListRow
                            icon={FolderArchive}
                            title={t('exporting.study')}
                            subtitle={t('exporting.studySubtitle')}
                            onPress={() => setSelection({ subjectId: null, content: 'study' })}
                        />
                    </Group>
                    {selection && <ExportSheet {...selection} onClose={() => setSelection(null)} />}
                </ListScreen>
            )}
        </QueryGate>
    );
}
