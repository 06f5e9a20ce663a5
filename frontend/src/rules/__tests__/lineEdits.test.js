import { array, boolean, constantFrom, nat, record } from "fast-check";
import { holdsFor, hostText } from "../../tests/support/properties";
import { applyEdits, withEditsUndone } from "../lineEdits";
import { readingOrder } from "../readingOrder";
import { changeOf, reviewBlocks } from "../reviewBlocks";
import { modelSection, withTypedBody } from "../script";
import { withSectionAdded, withSectionBack, withSectionRemoved } from "../scriptSections";
import { withNewScript } from "../scriptVersions";

const scriptWith = (...sections) =>
    withNewScript(null, {
        sections: sections.map(({ body, passages = [] }, at) => ({
            ...modelSection({ id: `s${at}`, heading: "", body }),
            passages,
        })),
    });

const editsOf = ({ sections: [{ id, passages }] }) =>
    passages.map((passage) => ({ sectionId: id, passage }));

const passageOf = (quote, replacement) => ({ quote, replacement, reason: "", state: "open" });

/** A section of any text, with line edits that may overlap or not fit. */
const editedSection = record({
    body: hostText,
    cuts: array(record({ from: nat(40), length: nat(8), replacement: hostText }), { maxLength: 5 }),
}).map(({ body, cuts }) => ({
    body,
    passages: cuts.map(({ from, length, replacement }) =>
        passageOf(body.slice(from, from + length), replacement),
    ),
}));

test("undo gives back the very text, with every edit open again", () => {
    holdsFor(editedSection, (section) => {
        const start = scriptWith(section);
        const { script, made } = applyEdits(start, editsOf(start));
        expect(withEditsUndone(script, made).sections).toEqual(start.sections);
    });
});

test("undo keeps what the host typed before and after the edit", () => {
    const body = "第一句話在這裡。\n\n要改的那一句。\n\n最後一句話。";
    holdsFor(hostText, hostText, constantFrom("", "換成這句。"), (head, tail, replacement) => {
        const start = scriptWith({ body, passages: [passageOf("要改的那一句。", replacement)] });
        const { script, made } = applyEdits(start, editsOf(start));
        const typed = withTypedBody(script, "s0", head + script.sections[0].body + tail);
        expect(withEditsUndone(typed, made).sections[0]).toMatchObject({
            body: head + body + tail,
            modelBody: body,
        });
    });
});

test("a run of edits leaves one version, the text before them", () => {
    const start = scriptWith({
        body: "甲。乙。",
        passages: [passageOf("甲", "丙"), passageOf("乙", "丁")],
    });
    const end = editsOf(start).reduce((script, edit) => applyEdits(script, [edit]).script, start);
    expect(end.history.map(({ content }) => content.body)).toEqual(["甲。乙。"]);
});

test("review blocks join back to the text, and every passage is shown once", () => {
    holdsFor(editedSection, (section) => {
        const { blocks, unplaced } = reviewBlocks(section);
        const placed = blocks.filter(({ passage }) => passage);
        expect(blocks.map(({ start, end }) => section.body.slice(start, end)).join("")).toBe(
            section.body,
        );
        expect(placed.length + unplaced.length).toBe(section.passages.length);
        for (const { start, end, passage } of placed) {
            expect(section.body.slice(start, end)).toContain(passage.quote);
        }
    });
});

test("an edit shows only the clauses that change, and loses no character", () => {
    expect(
        changeOf({ quote: "那天，我進行了賣出，手在抖。", replacement: "那天，我賣了，手在抖。" }),
    ).toEqual({
        head: "那天，",
        before: "我進行了賣出，",
        after: "我賣了，",
        tail: "手在抖。",
    });
    holdsFor(hostText, hostText, hostText, (shared, old, fresh) => {
        const [quote, replacement] = [old, fresh].map((text) => shared + text + shared);
        const { head, before, after, tail } = changeOf({ quote, replacement });
        expect([head + before + tail, head + after + tail]).toEqual([quote, replacement]);
    });
});

test("the sponsor keeps its neighbours as sections come and go", () => {
    const start = scriptWith(...[..."甲乙丙丁戊"].map((body) => ({ body })));
    const read = (script) =>
        readingOrder(script, { sponsor: "廣" })
            .map(({ body }) => body)
            .join("");
    holdsFor(nat(4), boolean(), (at, isAdded) => {
        const { id, body } = start.sections[at];
        const changed = isAdded
            ? withSectionAdded(start, at, "new")
            : withSectionRemoved(start, id);
        expect(read(changed)).toBe(read(start).replace(isAdded ? "" : body, ""));
        expect(read(withSectionBack(changed, id, start))).toBe(read(start));
    });
});
