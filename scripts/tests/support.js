import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";

/** A folder holding `files` (path → JSON or text), removed when test `t` ends. */
export const temporaryFolder = (t, files = {}) => {
    const folder = mkdtempSync(path.join(tmpdir(), "youliao-"));
    t.after(() => rmSync(folder, { recursive: true, force: true }));
    for (const [name, content] of Object.entries(files)) {
        const file = path.join(folder, name);
        mkdirSync(path.dirname(file), { recursive: true });
        writeFileSync(file, typeof content === "string" ? content : JSON.stringify(content));
    }
    return folder;
};

/** A loopback server that answers every request with `status`, closed when test `t` ends. */
export const serverAnswering = async (t, status) => {
    const requests = [];
    const server = createServer(({ method, url }, response) => {
        requests.push(`${method} ${url}`);
        response.writeHead(status, { connection: "close" }).end();
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    t.after(() => server.close());
    const { port } = server.address();
    return { server, port, url: `http://127.0.0.1:${port}`, requests };
};
