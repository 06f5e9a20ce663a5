import { array } from "fast-check";
import { holdsFor, hostText } from "../../tests/support/properties";
import { looseEnds, markedRuns, standingPassages } from "../review";

const sectionOf = (body, { numbers = [], quotes = [], isEdited } = {}) => ({
    body,
    isEdited,
    unsourcedNumbers: numbers,
    confirmedNumbers: [],
    passages: quotes.map((quote) => ({ quote, state: "open" })),
});

test("marked runs join back to the text, and loose ends point at their own words", () =>
    holdsFor(hostText, array(hostText, { maxLength: 3 }), (body, quotes) => {
        const section = sectionOf(body, { numbers: ["30", "３２萬", ""], quotes, isEdited: true });
        expect(
            markedRuns(section)
                .map(({ text }) => text)
                .join(""),
        ).toBe(body);
        looseEnds(section).forEach(({ text, start }) =>
            expect(body.startsWith(text, start)).toBe(true),
        );
    }));

test("a placeholder shows through the passage around it", () => {
    const runs = markedRuns(sectionOf("前。我〔例子〕了。", { quotes: ["我〔例子〕了。"] }));
    expect(runs.map(({ kind }) => kind)).toEqual([undefined, "passage", "placeholder", "passage"]);
});

test.each([
    ["等了30天", "30", true],
    ["等了300天", "30", false],
    ["等了１30天", "30", false],
    ["300人等了30天", "30", true],
    ["剩三萬二", "三萬", false],
    ["等了很久", "30", false],
])("after editing to %s, %s is still to confirm: %s", (body, number, isListed) => {
    const section = sectionOf(body, { numbers: [number, number], isEdited: true });
    expect(looseEnds(section)).toHaveLength(Number(isListed));
});

test("a passage goes with its quote, but one about something missing stays", () => {
    const section = sectionOf("改過了。", { quotes: ["原本的句子。", ""] });
    expect(standingPassages(section)).toEqual([{ quote: "", state: "open" }]);
});
