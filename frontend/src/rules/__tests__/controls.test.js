import { array, integer, nat } from "fast-check";
import { STRINGS } from "../../constants/strings";
import { holdsFor, hostText } from "../../tests/support/properties";
import { dragPosition } from "../dragging";
import { insertedText } from "../pasting";
import { formatReadingTime } from "../readingTime";

test.each([
    [0, "0 秒", "0 s"],
    [1, "1 秒", "1 s"],
    [180, "45 秒", "45 s"],
    [239, "1 分鐘", "1 min"],
    [300, "1 分 15 秒", "1 min 15 s"],
])("%i characters take %s", (count, chinese, english) => {
    expect(formatReadingTime(count, STRINGS["zh-Hant"])).toBe(chinese);
    expect(formatReadingTime(count, STRINGS.en)).toBe(english);
});

test("a reading time is within a second of the truth, with fewer than 60 seconds", () => {
    holdsFor(nat(40_000), (count) => {
        const [minutes, seconds] = formatReadingTime(count, { duration: (...parts) => parts });
        expect(seconds).toBeLessThan(60);
        expect(Math.abs(minutes * 60 + seconds - count / 4)).toBeLessThan(1);
    });
});

test("an insertion is found whole, and a replacement counts as all new", () => {
    holdsFor(hostText, hostText, (head, tail) => {
        expect(insertedText(head + tail, `${head}貼上😀${tail}`)).toBe("貼上😀");
    });
    expect(insertedText("我賠了", "我把它整個換掉")).toBe("我把它整個換掉");
});

test("a dragged card passes a neighbour at its middle, and stays in the list", () => {
    expect(dragPosition([100, 50, 200], 1, -49).to).toBe(1);
    expect(dragPosition([100, 50, 200], 1, -51).to).toBe(0);
    expect(dragPosition([100, 50, 200], 0, 900)).toEqual({ shift: 250, to: 2 });
    holdsFor(
        array(integer({ min: 44, max: 600 }), { minLength: 1 }),
        nat(),
        integer(),
        (heights, at, distance) => {
            expect(heights[dragPosition(heights, at % heights.length, distance).to]).toBeDefined();
        },
    );
});
