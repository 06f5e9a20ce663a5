import * as fc from "fast-check";
import {
    advancePlace,
    offsetOfPlace,
    placeAtOffset,
    placeOfBookmark,
    readingRate,
    spokenLength,
    toBookmark,
    toParagraphs,
} from "../prompter";

const RUNS = { seed: 7, numRuns: 60 };
const heights = fc.array(fc.integer({ min: 30, max: 4000 }), { minLength: 1, maxLength: 40 });
const share = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);
const total = (list) => list.reduce((sum, height) => sum + height, 0);

test("speeds are reading rates around 240 a minute, and 0 stands still", () => {
    expect([0, 1, 2, 3, 4, 5].map(readingRate)).toEqual([0, 180, 210, 240, 270, 300]);
});

test("paragraphs skip blank lines and empty sections, and headings are not counted", () => {
    const paragraphs = toParagraphs([
        { heading: "開場", body: "大家好。\r\n\n  今天聊 ETF。" },
        { heading: "空的", body: " \n" },
        { heading: "結尾", body: "再見" },
    ]);
    expect(paragraphs).toMatchObject([
        { heading: "開場", text: "大家好。" },
        { heading: "", text: "今天聊 ETF。" },
        { heading: "結尾", text: "再見" },
    ]);
    expect(spokenLength(paragraphs)).toBe(9);
});

test("an offset turns into a place and back", () => {
    fc.assert(
        fc.property(heights, share, (list, part) => {
            const offset = total(list) * part;
            expect(offsetOfPlace(list, placeAtOffset(list, offset))).toBeCloseTo(offset, 5);
        }),
        RUNS,
    );
});

test("overscrolling stays inside the script, and unmeasured text stays at its start", () => {
    expect(placeAtOffset([100, 100], -40)).toBe(0);
    expect(placeAtOffset([100, 100], 900)).toBe(2);
    expect(advancePlace({ heights: [0, 0], count: 50, speed: 3 }, 0, 16)).toBe(0);
});

test("the script takes its reading time whatever its height, and so at any font size", () => {
    const speed = fc.integer({ min: 1, max: 5 });
    const count = fc.integer({ min: 1, max: 9000 });
    fc.assert(
        fc.property(fc.record({ heights, count, speed }), (pace) => {
            const frameMs = ((pace.count / readingRate(pace.speed)) * 60_000) / 100;
            let place = 0;
            for (let frame = 0; frame < 50; frame += 1) place = advancePlace(pace, place, frameMs);
            expect(offsetOfPlace(pace.heights, place)).toBeCloseTo(total(pace.heights) / 2, 3);
        }),
        RUNS,
    );
});

const sectionsOf = (paragraphCounts) =>
    paragraphCounts.map((count, index) => ({ id: `s${index}`, body: "話\n".repeat(count) }));

test("a bookmark finds its place again, also after text is added above it", () => {
    const paragraphCounts = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });
    fc.assert(
        fc.property(paragraphCounts, share, (counts, part) => {
            const sections = sectionsOf(counts);
            const place = total(counts) * part;
            const bookmark = toBookmark(toParagraphs(sections), place);
            const longer = toParagraphs([{ id: "new", body: "一\n二" }, ...sections]);
            expect(placeOfBookmark(toParagraphs(sections), bookmark)).toBeCloseTo(place, 8);
            expect(placeOfBookmark(longer, bookmark)).toBeCloseTo(place + 2, 8);
        }),
        RUNS,
    );
});

test("a bookmark in a section that is gone means the top", () => {
    expect(placeOfBookmark(toParagraphs(sectionsOf([2])), { sectionId: "x", share: 1 })).toBe(0);
});
