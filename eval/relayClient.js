import { once } from "node:events";
import { request } from "node:http";
import { createInterface } from "node:readline";
import { CALLS, NDJSON, PASS_SCORE } from "@youliao/contract";

/** Calls the relay over HTTP as the app does, but with no timeout and no retry. */
export const createRelayClient = (url) => {
    const call = async (name, body, onText = () => {}) => {
        const headers = { "content-type": "application/json", accept: NDJSON };
        const sent = request(url + CALLS[name].path, { method: "POST", headers });
        const [response] = await once(sent.end(JSON.stringify(body)), "response");
        for await (const json of createInterface({ input: response })) {
            const line = JSON.parse(json);
            if (line.error) throw new Error(line.error.code);
            if (line.type !== "text") return line.result ?? line;
            onText(line);
        }
        throw new Error("The relay's reply ended early.");
    };

    /** Write, check, rewrite once if needed, check again, and keep the better draft. */
    const checkedScript = async (episode, outline, onText) => {
        const check = async (script) => ({
            script,
            ...(await call("bland", { ...episode, script })),
        });
        const draft = await check(await call("script", { ...episode, outline }, onText));
        if (draft.score >= PASS_SCORE) return { ...draft, scores: [draft.score] };

        const feedback = { script: draft.script, feedback: draft.passages };
        const rewrite = await check(await call("script", { ...episode, outline, ...feedback }));
        const better = rewrite.score < draft.score ? draft : rewrite;
        return { ...better, scores: [draft.score, rewrite.score] };
    };

    return { call, checkedScript };
};
