import { RelayError } from "../../errors.js";
import { parseObject, requireChinese } from "../model/ask.js";
import { createTidier, tidy } from "../text/tidy.js";
import { createLoopGuard, requireSubstance } from "./hollow.js";
import { createMarkReader } from "./marks.js";

/**
 * A section to write.
 *
 * @typedef {{index: number, heading: string, chars: number}} Place
 */

const requireSection = (body, chars, isMarked) => {
    if (body.startsWith("{") && parseObject(body)) throw new RelayError("model_wrong_shape");
    requireChinese(body);
    requireSubstance(body, { chars, isMarked });
};

/**
 * Reads one reply of the writer, and passes its sections on in tidied sentences. What comes before
 * the first mark is chatter or reasoning, so it is never shown. `bodies` has the whole sections.
 *
 * @param {Place[]} places In the order that they were asked for.
 */
export const createReplyReader = (places, { brief, emit }) => {
    const bodies = [];
    let open;
    let hasMarks = false;
    let guard = createLoopGuard();

    const say = (text) => {
        if (!text) return;
        open.body += text;
        emit({ type: "text", index: open.index, text });
    };

    const close = () => {
        if (!open) return;
        say(open.tidier.end());
        requireSection(open.body, open.chars, hasMarks);
        bodies.push(open.body);
        emit({ type: "whole", index: open.index });
        open = undefined;
    };

    const begin = (place) => {
        open = { ...place, body: "", tidier: createTidier(brief.toTraditional, place.heading) };
    };

    const listeners = {
        onMark(index) {
            if (index === open?.index) return;
            hasMarks = true;
            close();
            guard = createLoopGuard();
            const next = places[bodies.length];
            if (index === next?.index) begin(next);
            else if (places.slice(bodies.length).some((later) => later.index === index)) {
                throw new RelayError("model_wrong_shape");
            }
        },
        onText(text) {
            guard(text);
            if (open) say(open.tidier.push(text));
        },
    };
    let marks = createMarkReader(listeners);

    /** Takes back the section that was left unfinished. */
    const abandon = () => {
        if (open?.body) emit({ type: "restart", index: open.index });
        open = undefined;
    };

    return {
        bodies,
        abandon,
        push: (chunk) => marks.push(chunk),

        restart() {
            abandon();
            bodies.splice(0).forEach((_, at) => emit({ type: "restart", index: places[at].index }));
            hasMarks = false;
            marks = createMarkReader(listeners);
        },

        /** A reply without marks is one section. For several, `bodies` stays empty. */
        end(reply) {
            marks.end();
            if (!hasMarks && places.length === 1) {
                begin(places[0]);
                say(open.tidier.push(reply));
            } else if (!hasMarks) {
                requireSection(tidy(reply, brief.toTraditional), places[0].chars, false);
                return;
            }
            close();
            if (bodies.length === 0) throw new RelayError("model_wrong_shape");
        },
    };
};
