import assert from "node:assert/strict";
import { NOTHING_ARRIVED, readEvent } from "@youliao/contract";
import { scriptJob, startRelay } from "./relay.js";
import { sampleBody, sectionsAsked } from "./sampleReplies.js";

export const WHOLE = [1, 2, 3].map(sampleBody);
export const marked = (...numbers) => numbers.map((n) => `--- ${n}\n${sampleBody(n)}\n`).join("");

/** Asks for a script from a model that gives `replies` in turn, and sample replies after them. */
export const write = async (t, replies, { request, pace } = {}) => {
    const reply = (call) => {
        const next = replies.shift();
        return typeof next === "function" ? next(call) : next;
    };
    const relay = await startRelay(t, { reply, pace });
    const events = await relay.events("/script", { ...scriptJob, ...request });
    const { texts, whole, ending } = events.reduce(readEvent, NOTHING_ARRIVED);
    const bodies = ending.result?.sections.map(({ body }) => body);
    if (bodies) whole.forEach((index) => assert.equal(texts[index], bodies[index]));
    const asked = relay.calls.map(({ prompt }) => sectionsAsked(prompt));
    return { events, texts, whole, bodies, code: ending.error?.code, asked, calls: relay.calls };
};
