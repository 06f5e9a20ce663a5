import { CHARS_PER_MINUTE, countSpoken } from "@youliao/contract";
import { readBrief } from "../backend/app/services/brief.js";
import { gramsOf, shareOf } from "../backend/app/services/text/matching.js";
import { splitSentences } from "../backend/app/services/text/sentences.js";
import { countSimplified } from "../backend/app/services/text/simplified.js";

const REPEAT = { minLength: 12, gram: 4, share: 0.8 };

/** Sentences whose wording an earlier section already had. */
const repeatedPassages = (bodies) =>
    bodies.flatMap((body, index) => {
        const earlier = gramsOf(bodies.slice(0, index).join(""), REPEAT.gram);
        return splitSentences(body).filter(
            (sentence) =>
                countSpoken(sentence) >= REPEAT.minLength &&
                shareOf(gramsOf(sentence, REPEAT.gram), earlier) >= REPEAT.share,
        );
    });

/** Counts a script's faults against the brief's expectations, with no model and no score. */
export const measureScript = ({ sections }, { expect, ...episode }) => {
    const brief = readBrief(episode);
    const bodies = sections.map(({ body }) => body);
    const text = bodies.join("\n");
    const has = (spelling) => text.replace(/\s/g, "").includes(spelling.replace(/\s/g, ""));
    const numbers = new Map(brief.unsourcedNumbers(text).map(({ value, quote }) => [value, quote]));
    return {
        factsUnused: expect.facts.filter((fact) => !fact.some(has)).map(([first]) => first),
        unsourcedNumbers: [...numbers.values()],
        banned: expect.banned.filter(has),
        repeated: repeatedPassages(bodies),
        simplified: countSimplified(text),
        lengthError: countSpoken(text) / (brief.minutes * CHARS_PER_MINUTE) - 1,
    };
};
