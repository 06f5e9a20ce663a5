import { CHARS_PER_MINUTE, countFixedLines } from "@youliao/contract";
import { askModel, briefOf, render } from "./prompts.js";

export const plainPrompt = (episode) => {
    const brief = briefOf(episode);
    return render("baseline", {
        brief,
        chars: brief.minutes * CHARS_PER_MINUTE,
        hasNotes: brief.notes?.length > 0,
        hasFixedLines: countFixedLines(brief) > 0,
    });
};

/** What a host gets from one good plain prompt: one call, no outline, no tidying, no check. */
export const writeInOneCall = async (model, episode) => {
    const maxTokens = briefOf(episode).minutes * CHARS_PER_MINUTE * 3;
    const reply = await askModel(model, plainPrompt(episode), maxTokens);
    const bodies = reply.split(/^\s*-{3,}\s*$/m).filter((body) => body.trim());
    if (bodies.length === 0) throw new Error("model_empty");
    return { sections: bodies.map((body) => ({ heading: "", body: body.trim() })) };
};
