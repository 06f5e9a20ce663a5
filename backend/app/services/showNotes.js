import { setImmediate as letOthersRun } from "node:timers/promises";
import { countTyped, LIMITS } from "@youliao/contract";
import { z } from "zod";
import { RelayError } from "../errors.js";
import { renderPrompt } from "../prompts/index.js";
import { createLoopGuard, requireSubstance } from "./script/hollow.js";
import { createMarkReader } from "./script/marks.js";
import { createQuoteFinder } from "./text/matching.js";
import { createNotesCleaner } from "./text/notesMarkup.js";
import { createTidier } from "./text/tidy.js";
import { createPublishCheck } from "./text/unpublishable.js";

const BREACHES = z.object({ breaches: z.array(z.string()) });

/** The length of the briefest notes, against which a reply is found hollow. */
const BRIEFEST = 120;

/** Passes the notes on in tidied sentences, from the first mark: what precedes it is not notes. */
const streamNotes = async (messages, clean, { ask, brief, signal, emit }) => {
    let body, length, tidier, marks, guard;

    const say = (text) => {
        if (!text) return;
        guard(text);
        length += countTyped(text);
        if (length >= LIMITS.showNotes) throw new RelayError("model_wrong_shape");
        body += text;
        emit({ type: "text", index: 0, text });
    };
    const open = () => (tidier ??= createTidier(brief.toTraditional, "", clean));
    const start = () => {
        if (body) emit({ type: "restart", index: 0 });
        [body, length, tidier, guard] = ["", 0, undefined, createLoopGuard()];
        marks = createMarkReader({ onMark: open, onText: (text) => say(tidier?.push(text)) });
    };

    start();
    const onChunk = (chunk) => marks.push(chunk);
    const reply = await ask.text({ messages, maxTokens: 1500, signal, onChunk, onRestart: start });
    marks.end();
    const isMarked = Boolean(tidier);
    if (!isMarked) say(open().push(reply));
    say(tidier.end());
    requireSubstance(body, BRIEFEST, isMarked);
    return body;
};

/** The words that the model says break the host's avoid rule, a line of them at a time. */
const askForBreaches = async (notes, { ask, brief, signal }) => {
    if (!brief.avoid) return [];
    const messages = renderPrompt("showNotesAvoid", { brief, notes });
    const call = { name: "breaches", asked: BREACHES, messages, maxTokens: 400, signal };
    const { breaches } = await ask.json(call);
    return breaches.flatMap((quote) => quote.split("\n")).slice(0, LIMITS.passages);
};

/** Parts the lines that may be published from those that may not. No line is ever cut. */
const review = async (draft, checkLine, job) => {
    const texts = draft.split("\n");
    const finders = texts.map(createQuoteFinder);
    const found = [];
    for (const breach of await askForBreaches(draft, job)) {
        finders.forEach(({ find }, at) => (found[at] ??= find(breach)));
        await letOthersRun();
    }
    const lines = texts.map((line, at) => ({
        line,
        reason: found[at] ? `提到你要避開的內容：${found[at]}` : checkLine(line),
    }));
    const kept = lines.filter(({ reason }) => !reason).map(({ line }) => line);
    return {
        draft,
        body: kept
            .join("\n")
            .replace(/\n{3,}/g, "\n\n")
            .trim(),
        heldBack: lines.filter(({ reason }) => reason),
    };
};

/** Notes with a line that must not be published are written again, once. What still fails is held back. */
export const writeShowNotes = async ({ script }, job) => {
    const { brief, signal, emit } = job;
    const source = [brief.hostText, ...script.sections.map(({ body }) => body)].join("\n");
    const [clean, checkLine] = [createNotesCleaner(source), createPublishCheck(source)];
    const write = async (earlier) => {
        const messages = renderPrompt("showNotes", { brief, script, earlier });
        return review(await streamNotes(messages, clean, job), checkLine, job);
    };

    const first = await write(null);
    if (first.heldBack.length === 0) return { body: first.body };

    emit({ type: "restart", index: 0 });
    const second = await write(first).catch((error) => {
        if (signal.aborted || !first.body || !(error instanceof RelayError)) throw error;
        return undefined;
    });
    if (second?.heldBack.length === 0) return { body: second.body };

    const { body, heldBack } = second?.body ? second : first;
    emit({ type: "restart", index: 0 });
    if (!body) throw new RelayError("model_wrong_shape");
    emit({ type: "text", index: 0, text: body });
    return { body, heldBack };
};
