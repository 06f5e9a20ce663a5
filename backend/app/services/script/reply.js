import { RelayError } from "../../errors.js";
import { createTidier, tidy } from "../text/tidy.js";
import { createLoopGuard, isAsPlanned, isRambling, isSlight, requireSubstance } from "./hollow.js";
import { createMarkReader } from "./marks.js";

/**
 * A section to write. `plan` is what it should say: its points, or its present text.
 *
 * @typedef {{index: number, heading: string, chars: number, plan: string,
 *     mayShrink?: boolean}} Place
 */

/**
 * Reads one reply of the writer, and passes its sections on in tidied sentences. What comes before
 * the first mark is chatter or reasoning, so it is never shown. `bodies` has the whole sections.
 *
 * @param {Place[]} places In the order that they were asked for.
 */
export const createReplyReader = (places, { brief, emit }) => {
    const bodies = [];
    let open, hasMarks, hasPreface, fault, guard, marks;

    const say = (text) => {
        if (!text) return;
        open.body += text;
        emit({ type: "text", index: open.index, text });
    };

    /** The host's own instruction may ask for a single sentence. */
    const expected = ({ chars, mayShrink }) => (mayShrink && hasMarks ? 0 : chars);

    /** A whole script must be more than its outline, but what is left of one need not be. */
    const saysLittle = (body, at) =>
        isSlight(body, expected(places[at])) &&
        (places[0].index === 0 || !isAsPlanned(body, places[at].plan));

    const close = () => {
        if (!open) return;
        say(open.tidier.end());
        finish();
    };

    const finish = () => {
        requireSubstance(open.body, expected(open), hasMarks, open.plan);
        bodies.push(open.body);
        emit({ type: "whole", index: open.index });
        open = undefined;
    };

    const begin = (place) => {
        open = { ...place, body: "", tidier: createTidier(brief.toTraditional, place.heading) };
        guard = createLoopGuard();
    };

    const turnTo = (index) => {
        close();
        const next = places[bodies.length];
        if (index === next?.index) begin(next);
        else if (places.slice(bodies.length).some((later) => later.index === index)) {
            throw new RelayError("model_wrong_shape");
        }
    };

    const listeners = {
        onMark(index) {
            if (fault || index === open?.index) return;
            hasMarks = true;
            try {
                turnTo(index);
            } catch (error) {
                // After a preface this may be a plan inside reasoning, with the answer yet to come.
                if (!hasPreface) throw error;
                fault = error;
                abandon();
            }
        },
        onText(text) {
            guard(text);
            hasPreface ||= !hasMarks && text.trim() !== "";
            const sentences = open?.tidier.push(text);
            if (!sentences) return;
            say(sentences);
            if (isRambling(open)) {
                finish();
                throw new RelayError("model_cut_short");
            }
        },
    };

    /** Takes back the section that was left unfinished. */
    const abandon = () => {
        if (open?.body) emit({ type: "restart", index: open.index });
        open = undefined;
    };

    const restart = () => {
        abandon();
        bodies.splice(0).forEach((_, at) => emit({ type: "restart", index: places[at].index }));
        [hasMarks, hasPreface, fault] = [false, false, undefined];
        guard = createLoopGuard();
        marks = createMarkReader(listeners);
    };
    restart();

    return {
        bodies,
        abandon,
        restart,
        push: (chunk) => marks.push(chunk),

        /** A reply without marks is one section. For several, `bodies` stays empty. */
        end(reply) {
            marks.end();
            if (fault) throw fault;
            if (!hasMarks && places.length === 1) {
                begin(places[0]);
                say(open.tidier.push(reply));
            } else if (!hasMarks) {
                requireSubstance(tidy(reply, brief.toTraditional), places[0].chars, false);
                return;
            }
            close();
            if (bodies.length === 0) throw new RelayError("model_wrong_shape");
            if (bodies.every(saysLittle)) {
                restart();
                throw new RelayError("model_hollow");
            }
        },
    };
};
