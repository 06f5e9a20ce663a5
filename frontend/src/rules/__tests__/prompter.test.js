import * as fc from "fast-check";
import {
    advancePlace,
    offsetOfPlace,
    placeAtOffset,
    readingRate,
    spokenLength,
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
    expect(paragraphs).toEqual([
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
