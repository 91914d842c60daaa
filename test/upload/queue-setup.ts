import { enqueueUploads } from '@/crud/uploads';
import type { AppServices } from '@/db/database';
import { writeEndpoint } from '@/export/cloud/endpoint';
import { createId } from '@/services/ids';

import { addAssessment, addSubject, createStorage } from '../storage/app-storage';
import type { UploadHandler } from '../upload-handler';

export function enqueueExport(
    { database }: AppServices,
    assessments: { id: string; subjectId: string }[],
): string {
    const id = createId();
    const assessmentIds = assessments.map((assessment) => assessment.id);
    enqueueUploads(database, { id, subjectId: assessments[0].subjectId, assessmentIds });
    return id;
}

/** One subject whose `fileCount` files are queued, as one export, for `handler`. */
export async function createQueue(handler: UploadHandler, fileCount = 1) {
    const services = await createStorage();
    services.network.handleRequest = handler.fetch;
    await writeEndpoint(services, { url: handler.url, token: null });
    const subjectId = addSubject(services, 'Åsa-王');
    const assessments = [];
    while (assessments.length < fileCount) {
        assessments.push(await addAssessment(services, subjectId));
    }
    return { services, subjectId, assessments, exportId: enqueueExport(services, assessments) };
}
