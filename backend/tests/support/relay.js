import { setTimeout as sleep } from "node:timers/promises";
import { NDJSON } from "@youliao/contract";
import {
    createChatModel,
    createWriter,
    readConfig,
    readModelConfig,
    serveRelay,
} from "../../app/index.js";
import { startModelServer } from "./modelServer.js";
import { sampleOutline } from "./sampleReplies.js";

export const brief = {
    title: "我在最低點全賣了",
    background: {
        audience: "定期定額的上班族",
        stance: "恐慌是因為沒留生活費",
        experience: "帳面-87000 躲在公司廁所按賣出😭\r\n活存只剩三萬二",
        avoid: "不要講財富自由",
        hostPersona: "愛自嘲的行政",
    },
};
export const scriptJob = { ...brief, outline: sampleOutline() };

export const scriptOf = (...bodies) => ({
    sections: bodies.map((body, index) => ({ heading: `第${index + 1}層`, body })),
});

export const forwardedFor = (addresses) => ({ headers: { "x-forwarded-for": addresses } });

export const until = async (condition) => {
    for (let tries = 0; !condition(); tries += 1) {
        if (tries === 4000) throw new Error(`Never came true: ${condition}`);
        await sleep(5);
    }
};

/** The real relay over a loopback model, both closed when the test ends. */
export const startRelay = async (t, { reply, env, pace, query = "" } = {}) => {
    const model = await startModelServer({ reply, pace });
    const settings = {
        RELAY_PORT: "0",
        MODEL_BASE_URL: model.url + query,
        MODEL_NAME: "sample",
        ...env,
    };
    const config = readConfig(settings);
    const logs = [];
    const writer = createWriter(createChatModel(readModelConfig(settings)), config);
    const app = await serveRelay({ config, writer, log: (entry) => logs.push(entry) });
    t.after(() => {
        model.close();
        app.server.closeAllConnections();
        return app.close();
    });

    const send = (path, body, { headers, signal } = {}) =>
        fetch(app.listeningOrigin + path, {
            method: "POST",
            headers: { "content-type": "application/json", ...headers },
            body: typeof body === "string" ? body : JSON.stringify(body),
            signal,
        });
    const post = async (...request) => {
        const response = await send(...request);
        return { status: response.status, headers: response.headers, body: await response.json() };
    };
    /** Every event of a streamed reply. */
    const events = async (path, body) => {
        const lines = await (await send(path, body, { headers: { accept: NDJSON } })).text();
        return lines.trim().split("\n").map(JSON.parse);
    };
    return { url: app.listeningOrigin, calls: model.calls, logs, send, post, events };
};
