import * as fc from "fast-check";
import { describeSpace, nextTakeName, toFileName } from "../takes";

const RUNS = { seed: 7, numRuns: 100 };
const nameFor = (number) => `Take ${number}`;

test("free space is told in megabytes and in minutes that leave room to finish the take", () => {
    expect(describeSpace(150_000_000)).toEqual({ megabytes: 150, minutes: 66 });
    expect(describeSpace(5_000_000)).toEqual({ megabytes: 5, minutes: 0 });
});

test("a new take's name is never one that is in use", () => {
    expect(nextTakeName([], nameFor)).toBe("Take 1");
    fc.assert(
        fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 12 })), (numbers) => {
            const takes = numbers.map((number) => ({ name: nameFor(number) }));
            expect(takes).not.toContainEqual({ name: nextTakeName(takes, nameFor) });
        }),
        RUNS,
    );
});

test("any text gives one visible file name that fits a file system", () => {
    expect(toFileName("EP3: 租屋/買房？")).toBe("EP3 租屋 買房？");
    expect(toFileName("[EP3] 開心^^")).toBe("(EP3) 開心");
    const awkward = fc.oneof(fc.constantFrom(..."./\\: \n"), fc.string({ unit: "binary" }));
    fc.assert(
        fc.property(fc.array(awkward, { size: "medium" }), (parts) => {
            const name = toFileName(parts.join(""));
            expect(name).toMatch(/^[^. /\\:\n][^/\\:\n]*$/);
            expect(Buffer.byteLength(`${name} (99).m4a`)).toBeLessThanOrEqual(255);
        }),
        RUNS,
    );
});
