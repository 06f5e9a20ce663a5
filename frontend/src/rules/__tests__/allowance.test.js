import { array, constantFrom } from "fast-check";
import { holdsFor } from "../../tests/support/properties";
import { freshQuota, generationsLeft, withCounted } from "../allowance";

const MARCH = new Date(2026, 2, 31, 23, 59);
const countAll = (ids, quota = freshQuota(MARCH)) =>
    ids.reduce((counted, id) => withCounted(counted, id, MARCH), quota);

test("a generation takes one place, however often it is counted or reserved", () => {
    const ids = array(constantFrom(..."abcdefg"));
    holdsFor(ids, ids, (counted, reserved) => {
        const taken = new Set([...counted, ...reserved]).size;
        expect(generationsLeft(countAll(counted), reserved, MARCH)).toBe(Math.max(0, 5 - taken));
    });
});

test("the same month of another year is another month", () => {
    expect(generationsLeft(countAll([..."abcde"]), [], new Date(2027, 2, 1))).toBe(5);
});

test("paid generations use none of the free ones", () => {
    const quota = countAll([..."abcdef"], { ...freshQuota(MARCH), entitlement: "paid" });
    expect(generationsLeft(quota, [], MARCH)).toBe(Infinity);
    expect(quota.generationsUsed).toBe(0);
});
