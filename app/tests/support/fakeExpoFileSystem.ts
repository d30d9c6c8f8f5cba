import { dirname, join } from 'node:path/posix';

/** The phone's disk, and what the user will choose in the file picker. */
export const disk = {
    files: new Map<string, string>(),
    folders: new Set<string>(),
    isFull: false,
    chosenPath: null as string | null,
    reset() {
        disk.files = new Map();
        disk.folders = new Set(['/cache']);
        disk.isFull = false;
        disk.chosenPath = null;
    },
};

class Path {
    uri: string;

    constructor(...parts: (string | Path)[]) {
        this.uri = join(...parts.map((part) => (typeof part === 'string' ? part : part.uri)));
    }
}

class Directory extends Path {
    get exists() {
        return disk.folders.has(this.uri);
    }

    delete() {
        if (!disk.folders.delete(this.uri)) throw new Error('path does not exist');
        disk.files = new Map([...disk.files].filter(([path]) => !path.startsWith(`${this.uri}/`)));
    }
}

class File extends Path {
    /** The library answers a picker that failed just as one that was closed. */
    static async pickFileAsync() {
        if (!disk.chosenPath) return { result: null, canceled: true };
        return { result: new File(disk.chosenPath), canceled: false };
    }

    get size() {
        return Buffer.byteLength(disk.files.get(this.uri));
    }

    async bytes() {
        return Uint8Array.from(Buffer.from(disk.files.get(this.uri)));
    }

    create({ intermediates = false, overwrite = false } = {}) {
        if (disk.files.has(this.uri) && !overwrite) throw new Error('file already exists');
        if (intermediates) disk.folders.add(dirname(this.uri));
        if (!disk.folders.has(dirname(this.uri))) throw new Error('No such file or directory');
        disk.files.set(this.uri, '');
    }

    write(text: string) {
        if (disk.isFull) throw new Error('No space left on device');
        disk.files.set(this.uri, text);
    }
}

/** The part of expo-file-system that the app uses. It refuses what the native modules refuse. */
export const fakeExpoFileSystem = { Directory, File, Paths: { cache: new Directory('/cache') } };
