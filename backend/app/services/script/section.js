import { renderPrompt } from "../../prompts/index.js";
import { RelayError } from "../../errors.js";
import { parseObject, requireChinese } from "../model/ask.js";
import { createTidier, tidy } from "../text/tidy.js";

/** Models keep to a count of paragraphs far better than to a count of characters. */
const PARAGRAPH_CHARS = 80;

/**
 * Writes one section with the named prompt, passing on whole sentences as they arrive.
 *
 * @param {{index: number, count: number, heading: string, chars: number}} place
 */
export const writeSection = async (prompt, view, place, { ask, brief, signal, emit }) => {
    const { index, count, heading, chars } = place;
    const paragraphs = Math.max(2, Math.round(chars / PARAGRAPH_CHARS));
    const messages = renderPrompt(prompt, {
        ...view,
        brief,
        place: {
            number: index + 1,
            count,
            isFirst: index === 0,
            isLast: index === count - 1,
            chars,
            paragraphs,
            paragraphChars: Math.round(chars / paragraphs),
        },
    });

    const tidier = createTidier(brief.toTraditional, heading);
    const pass = (text) => text && emit({ type: "text", index, text });
    const reply = await ask.text({
        messages,
        maxTokens: chars * 3 + 400,
        signal,
        onChunk: (chunk) => pass(tidier.push(chunk)),
    });

    const body = tidy(reply, brief.toTraditional, heading);
    if (body.startsWith("{") && parseObject(body)) throw new RelayError("model_wrong_shape");
    requireChinese(body);
    pass(tidier.end());
    return { heading, body };
};
