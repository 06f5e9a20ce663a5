import { readFileSync } from "node:fs";
import { CHARS_PER_MINUTE } from "@youliao/contract";
import Mustache from "mustache";
import { readBrief } from "../backend/app/services/brief.js";

const TEMPLATE = readFileSync(new URL("baseline.txt", import.meta.url), "utf8");

/** What a host gets from one good plain prompt: one call, no outline, no tidying, no check. */
export const writeInOneCall = async (model, episode) => {
    const brief = readBrief(episode);
    const chars = brief.minutes * CHARS_PER_MINUTE;
    const content = Mustache.render(TEMPLATE, { brief, chars }, {}, { escape: String });
    const call = {
        messages: [{ role: "user", content }],
        maxTokens: chars * 3,
        signal: new AbortController().signal,
    };
    let reply = "";
    for await (const { text } of model.stream(call)) reply += text ?? "";
    const bodies = reply.split(/^\s*-{3,}\s*$/m).filter((body) => body.trim());
    return { sections: bodies.map((body) => ({ heading: "", body: body.trim() })) };
};
