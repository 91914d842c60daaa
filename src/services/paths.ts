export function getFileName(path: string): string {
    return path.slice(path.lastIndexOf('/') + 1);
}

/** Content type of a file as a `FormData` part. */
export function getContentType(path: string): string {
    return path.endsWith('.csv') ? 'text/csv' : 'application/octet-stream';
}
