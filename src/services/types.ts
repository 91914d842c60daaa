import type { SQLiteDatabase } from 'expo-sqlite';

import type { SampleRateHz } from '@/analysis/modules/params';
import type { SensorSample } from '@/analysis/samples';

/** `unavailable`: the phone has no accelerometer. `denied`: the operator can allow it in settings. */
export type MotionAccess = 'granted' | 'denied' | 'unavailable';

export type Unsubscribe = () => void;

export interface SensorSource {
    /** Shows the system prompt if it has not been answered yet; otherwise reports the answer. */
    requestAccess(): Promise<MotionAccess>;
    /**
     * Delivers samples in the frame and units of `SensorSample`. `t` is the sensor's own clock, in
     * seconds from an arbitrary origin, and increases strictly; a stalled sensor delivers nothing.
     */
    subscribe(sampleRateHz: SampleRateHz, onSample: (sample: SensorSample) => void): Unsubscribe;
}

export interface FileWriter {
    write(bytes: Uint8Array): void;
    close(): void;
}

/**
 * Files under one root directory, addressed by relative paths with `/` separators. Writing and
 * moving create the parent directories. Writes are not atomic: on a full disk they can reject or
 * leave a shorter file.
 */
export interface FileStore {
    readText(path: string): Promise<string>;
    readBytes(path: string): Promise<Uint8Array>;
    /** Creates or replaces a UTF-8 file. */
    writeText(path: string, text: string): Promise<void>;
    /** Creates or replaces a file that is written in chunks. */
    openWriter(path: string): FileWriter;
    /** Rejects when `targetPath` exists. */
    move(sourcePath: string, targetPath: string): Promise<void>;
    /** Removes a file, or a directory with its contents. A missing path is not an error. */
    remove(path: string): Promise<void>;
    /** Size in bytes, or null when the file is missing. */
    getSize(path: string): number | null;
    /** Names of the files and directories directly inside a directory; empty when it is missing. */
    listNames(directoryPath: string): string[];
    getFreeBytes(): number;
    /** The file as a `FormData` part that `Network.fetch` accepts, named after the file. */
    getFormPart(path: string): Blob;
}

export interface KeyValueStore {
    getString(key: string): string | undefined;
    set(key: string, value: string): void;
}

export interface SecretStore {
    getSecret(key: string): Promise<string | null>;
    /** A null value deletes the secret. */
    setSecret(key: string, value: string | null): Promise<void>;
}

export type Tone = 'countdown' | 'start' | 'repetition' | 'end' | 'abort';
export type Vibration = 'selection' | 'countdown' | 'end' | 'abort';

/** Neither method throws or blocks: a failed cue must not affect a recording. */
export interface Feedback {
    playTone(tone: Tone): void;
    vibrate(vibration: Vibration): void;
}

export interface DisplayLock {
    /** Keeps the screen awake and in portrait until the returned function is called. */
    acquire(): () => void;
}

export interface DialogAction<Id extends string> {
    id: Id;
    label: string;
    style?: 'cancel' | 'destructive';
}

export interface DialogRequest<Id extends string> {
    title: string;
    message: string;
    /** At most three, which is Android's limit. */
    actions: DialogAction<Id>[];
}

export interface Dialogs {
    /** Resolves with the chosen action. The dialog cannot be dismissed without a choice. */
    showDialog<Id extends string>(request: DialogRequest<Id>): Promise<Id>;
}

export interface SharedFile {
    /** Path in the `cache` store. */
    cachePath: string;
    mimeType: 'text/csv' | 'application/zip' | 'application/pdf';
}

export interface Sharing {
    /** Opens the share sheet. The platforms do not report whether the operator sent anything. */
    shareFile(file: SharedFile): Promise<void>;
    /**
     * Hands a file to the Files app: through the share sheet on iOS (`shared`), and through a
     * directory picker on Android (`saved` or `cancelled`).
     */
    saveFile(file: SharedFile): Promise<'shared' | 'saved' | 'cancelled'>;
    copyText(text: string): Promise<void>;
    /** Renders HTML to a PDF at `cachePath` in the `cache` store, leaving no other copy. */
    printToFile(html: string, cachePath: string): Promise<void>;
}

export interface Network {
    fetch(url: string, init: RequestInit): Promise<Pick<Response, 'status' | 'text'>>;
    /** Whether any network is connected, including a LAN without internet. */
    isConnected(): Promise<boolean>;
    subscribe(onChange: (isConnected: boolean) => void): Unsubscribe;
}

export interface SystemInfo {
    deviceModel: string;
    appVersion: string;
    openSettings(): Promise<void>;
}

/** The part of expo-sqlite's database that Drizzle's driver calls. */
export type SqliteConnection = Pick<SQLiteDatabase, 'prepareSync'>;

/** Every device capability. An entry point hands these to the app root. */
export interface Services {
    sqlite: SqliteConnection;
    keyValueStore: KeyValueStore;
    secretStore: SecretStore;
    documents: FileStore;
    cache: FileStore;
    sensorSource: SensorSource;
    feedback: Feedback;
    displayLock: DisplayLock;
    dialogs: Dialogs;
    sharing: Sharing;
    network: Network;
    system: SystemInfo;
}
