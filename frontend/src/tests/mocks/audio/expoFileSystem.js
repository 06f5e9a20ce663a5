import { Platform } from "react-native";
import { device } from "./device";

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, "")).join("/");
const parentOf = (path) => path.slice(0, path.lastIndexOf("/"));
const everyPath = () => [...device.folders, ...device.files.keys()];

const put = (operation, path, content) => {
    device.beforeWrite(operation, path);
    if (!device.folders.has(parentOf(path))) throw new Error("Destination does not exist");
    device.files.set(path, content);
};

/** iOS 17 meets a character that no address may hold, and encodes the whole address again. */
const asIosReads = (path) => (/[[\]^]/.test(path) ? encodeURI(path) : path);

const read = (bytes) => {
    device.largestRead = Math.max(device.largestRead, bytes.length);
    return new Uint8Array(bytes);
};

/** Follows FileSystemFileHandle.swift and .kt: reads and writes move one offset. */
class FileHandle {
    offset = 0;

    constructor(path, content) {
        Object.assign(this, { path, content, room: content.bytes });
        device.openHandles += 1;
    }

    readBytes(length) {
        const bytes = read(this.content.bytes.subarray(this.offset, this.offset + length));
        this.offset += bytes.length;
        return bytes;
    }

    writeBytes(bytes) {
        device.beforeWrite("append", this.path);
        const size = Math.max(this.content.bytes.length, this.offset + bytes.length);
        if (size > this.room.length) this.room = Buffer.concat([this.room], size * 2);
        this.room.set(bytes, this.offset);
        this.offset += bytes.length;
        this.content.bytes = this.room.subarray(0, size);
    }

    close() {
        device.openHandles -= 1;
    }
}

class Entry {
    constructor(...parts) {
        this.path = Platform.OS === "ios" ? asIosReads(join(parts)) : join(parts);
    }

    get name() {
        return this.path.slice(parentOf(this.path).length + 1);
    }

    get parentDirectory() {
        return new Directory(parentOf(this.path));
    }

    delete() {
        device.beforeWrite("delete", this.path);
        if (!this.exists) throw new Error("Unable to delete: path does not exist");
        for (const path of everyPath().filter((item) => `${item}/`.startsWith(`${this.path}/`))) {
            device.files.delete(path);
            device.folders.delete(path);
        }
    }
}

const cancellation = () => {
    const code = Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";
    return Object.assign(new Error("Cancelled"), { code });
};

export class File extends Entry {
    static async pickFileAsync() {
        if (device.cancelsPicker) throw cancellation();
        return new File(device.pickedFile);
    }

    get uri() {
        return this.path;
    }

    get exists() {
        return device.files.has(this.path);
    }

    get content() {
        if (!this.exists) throw new Error("File does not exist");
        return device.files.get(this.path);
    }

    textSync() {
        return this.content.text;
    }

    async text() {
        return this.content.text;
    }

    get size() {
        return (this.content.bytes ?? Buffer.from(this.content.text)).length;
    }

    async bytes() {
        return read(this.content.bytes);
    }

    create({ overwrite } = {}) {
        if (this.exists && !overwrite) throw new Error("Unable to create: it already exists");
        put("create", this.path, { bytes: Buffer.alloc(0) });
    }

    open() {
        if (this.path.startsWith("content:")) throw new Error("Cannot be used with content URIs");
        return new FileHandle(this.path, this.content);
    }

    /** Not atomic: the file is emptied first. */
    write(content) {
        put("create", this.path, { text: "" });
        const isText = typeof content === "string";
        put("write", this.path, isText ? { text: content } : { bytes: Buffer.from(content) });
    }

    copy(target, operation = "copy") {
        if (target.uri.startsWith("content:")) throw new Error("Cannot be used with content URIs");
        if (target.exists) throw new Error("Destination already exists");
        put(operation, target.path, this.content);
    }

    move(target) {
        this.copy(target, "move");
        device.files.delete(this.path);
        this.path = target.path;
    }
}

export class Directory extends Entry {
    static async pickDirectoryAsync() {
        const isIos = Platform.OS === "ios";
        if (!device.cancelsPicker) return new Directory(`${isIos ? "file:/" : "content:"}//picked`);
        throw cancellation();
    }

    get uri() {
        return `${this.path}/`;
    }

    get exists() {
        return device.folders.has(this.path);
    }

    create({ intermediates, idempotent } = {}) {
        if (this.exists && idempotent) return;
        if (this.exists) throw new Error("Unable to create: it already exists");
        if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
        if (!this.parentDirectory.exists) throw new Error("Unable to create: no parent");
        device.beforeWrite("mkdir", this.path);
        device.folders.add(this.path);
    }

    /** Android's document provider numbers a name that is taken. */
    createFile(name) {
        const file = new File(this, name);
        if (file.exists) return this.createFile(name.replace(/\.\w+$/, " (1)$&"));
        put("create", file.path, { text: "" });
        return file;
    }

    list() {
        if (!this.exists) throw new Error("Directory does not exist");
        return everyPath()
            .filter((path) => parentOf(path) === this.path)
            .map((path) => (device.folders.has(path) ? new Directory(path) : new File(path)));
    }
}

export const Paths = {
    document: new Directory("file:///documents"),
    cache: new Directory("file:///cache"),
    relative: (from, to) => to.slice(from.uri.length),
    get availableDiskSpace() {
        return device.freeBytes;
    },
};
