import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { createInterface } from "node:readline";

const freePort = async () => {
    const server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    const { port } = server.address();
    await once(server.close(), "close");
    return port;
};

/** The `redis-server` on PATH, on loopback and with nothing on disk. The caller kills `process`. */
export const startRedis = async (wantedPort) => {
    const port = wantedPort ?? (await freePort());
    const server = spawn("redis-server", ["--bind", "127.0.0.1", "--port", port, "--save", ""]);
    await once(server, "spawn");
    for await (const line of createInterface(server.stdout)) {
        if (/ready to accept/i.test(line))
            return { port, url: `redis://127.0.0.1:${port}`, process: server };
    }
    throw new Error("redis-server ended before it listened.");
};
