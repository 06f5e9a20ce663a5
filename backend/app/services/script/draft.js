import { usualSponsorPlace } from "@youliao/contract";
import { renderPrompt } from "../../prompts/index.js";
import { shareLength } from "./length.js";
import { writeSections } from "./sections.js";

const WITH_PUNCTUATION = 1.2;
const CHARS_A_SENTENCE = 12;

/** A model falls a quarter short of a rough length, and pads when it is held to all of it. */
const HELD_TO = 0.95;

/** The least that a section should have, in the units that a model counts. */
const asModelsCount = ({ number, chars }) => ({
    number,
    typed: Math.round(chars * HELD_TO * WITH_PUNCTUATION),
    sentences: Math.round((chars * HELD_TO) / CHARS_A_SENTENCE),
});

/** Writes the outline's sections that come after those already `written`. */
export const draftScript = async ({ outline, written = [] }, job) => {
    const { brief } = job;
    const count = outline.sections.length;
    const lengths = shareLength(outline.sections, brief);
    const places = outline.sections
        .map(({ heading, points }, index) => ({
            index,
            number: index + 1,
            heading,
            chars: lengths[index],
            plan: points.join("\n"),
        }))
        .slice(written.length);
    const scriptOf = (bodies) => ({
        sections: [
            ...written,
            ...bodies.map((body, at) => ({ heading: places[at].heading, body })),
        ],
    });

    const promptFor = (asked, bodies) => {
        const [from, to] = [asked[0].number, asked.at(-1).number];
        const sponsorAfter = usualSponsorPlace(count);
        const meetsSponsor = brief.sponsor && from <= sponsorAfter + 1 && sponsorAfter <= to;
        return renderPrompt("write", {
            brief,
            outline,
            script: scriptOf(bodies),
            places: asked.map(asModelsCount),
            from,
            to,
            count,
            chars: asked.reduce((total, { chars }) => total + chars, 0),
            isThin: Boolean(outline.shortfall),
            opens: from === 1,
            closes: to === count,
            sponsorAfter: meetsSponsor ? sponsorAfter : null,
        });
    };
    return scriptOf(await writeSections(places, promptFor, job));
};
