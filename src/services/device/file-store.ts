import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { getContentType } from '../paths';
import type { FileStore } from '../types';

export function createParentDirectory(file: File): void {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export function createFileStore(root: Directory): FileStore {
    // `move` changes the `uri` of its object, so no `File` is kept between calls.
    const getFile = (path: string) => new File(root, path);

    function createEmptyFile(path: string): File {
        const file = getFile(path);
        file.create({ intermediates: true, overwrite: true });
        return file;
    }

    return {
        readText: async (path) => getFile(path).text(),
        readBytes: async (path) => getFile(path).bytes(),
        writeText: async (path, text) => createEmptyFile(path).write(text),
        openWriter(path) {
            // A handle throws on a full disk, where `write` with `append` crashes iOS.
            const handle = createEmptyFile(path).open(FileMode.WriteOnly);
            return {
                write(bytes) {
                    // An empty Hermes buffer has a null pointer, which Expo force-unwraps on iOS.
                    if (bytes.length > 0) {
                        handle.writeBytes(bytes);
                    }
                },
                close: () => handle.close(),
            };
        },
        async move(sourcePath, targetPath) {
            const target = getFile(targetPath);
            createParentDirectory(target);
            await getFile(sourcePath).move(target);
        },
        async remove(path) {
            // `exists` is true only for the matching kind of entry, and `delete` throws without one.
            const directory = new Directory(root, path);
            const entry = directory.exists ? directory : getFile(path);
            if (entry.exists) {
                entry.delete();
            }
        },
        getSize(path) {
            const file = getFile(path);
            return file.exists ? file.size : null;
        },
        listNames(directoryPath) {
            const directory = new Directory(root, directoryPath);
            return directory.exists ? directory.list().map((entry) => entry.name) : [];
        },
        getFreeBytes: () => Paths.availableDiskSpace,
        // The native `type` comes from the system's MIME table, which differs between phones.
        getFormPart: (path) =>
            Object.defineProperty(getFile(path), 'type', { value: getContentType(path) }),
    };
}
