import { createHash } from "node:crypto";
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { setImmediate as nextTurn } from "node:timers/promises";
import { RelayError } from "@youliao/relay";

const FILE_NAME = /^(?<id>.+)-(?<hash>[0-9a-f]{12})\.(?<kind>prompt|reply)\.txt$/;

export const promptText = (messages) =>
    messages.map(({ role, content }) => `=== ${role} ===\n${content}\n`).join("\n");

const filesIn = (folder) =>
    readdirSync(folder, { recursive: true }).flatMap((name) => {
        const parts = basename(name).match(FILE_NAME)?.groups;
        return parts ? { ...parts, path: join(folder, name) } : [];
    });

/**
 * A model that leaves each prompt in a file, and replays the reply that is put beside it. Prompts
 * are known by their hash, so identical ones share a reply and a changed one waits for a new reply.
 */
export const openFolder = (folder) => {
    mkdirSync(folder, { recursive: true });
    const replies = new Map(
        filesIn(folder)
            .filter(({ kind }) => kind === "reply")
            .map(({ hash, path }) => [hash, { path, text: readFileSync(path, "utf8") }])
            .filter(([, { text }]) => text.trim()),
    );
    const asked = new Map();
    const ids = new Set();
    let place;

    const leavePrompt = (hash, prompt) => {
        const path =
            replies.get(hash)?.path.replace(/reply\.txt$/, "prompt.txt") ??
            join(folder, place.step, `${place.id}-${hash}.prompt.txt`);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, prompt);
        asked.set(hash, { step: place.step, path });
    };

    return {
        model: {
            async *stream({ messages }) {
                const prompt = promptText(messages);
                const hash = createHash("sha256").update(prompt).digest("hex").slice(0, 12);
                if (!asked.has(hash)) leavePrompt(hash, prompt);
                if (!replies.has(hash)) {
                    place.isWaiting = true;
                    // Calls that run beside this one leave their prompts before it ends them.
                    await nextTurn();
                    // The relay tries nothing else after a refusal.
                    throw new RelayError("model_refused");
                }
                yield { text: replies.get(hash).text, finishReason: "stop" };
            },
        },

        /** Files the next calls under this case and step. The result says if a reply was missing. */
        enter(id, step) {
            ids.add(id);
            place = { id, step, isWaiting: false };
            return place;
        },

        waiting: () => [...asked].filter(([hash]) => !replies.has(hash)).map(([, file]) => file),

        /** Deletes what this run did not use, of the cases that it ran. Returns how many files. */
        prune() {
            const stale = filesIn(folder).filter(({ id, hash }) => ids.has(id) && !asked.has(hash));
            for (const { path } of stale) rmSync(path);
            return stale.length;
        },
    };
};
