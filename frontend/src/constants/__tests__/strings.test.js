import { ERROR_STATUS } from "@youliao/contract";
import { STRINGS } from "../strings";

const shapeOf = (entry) =>
    typeof entry === "object"
        ? Object.fromEntries(Object.entries(entry).map(([key, value]) => [key, shapeOf(value)]))
        : typeof entry;

test("both languages have the same entries", () => {
    expect(shapeOf(STRINGS.en)).toEqual(shapeOf(STRINGS["zh-Hant"]));
});

test("every error that the relay sends has a cause to show", () => {
    expect(Object.keys(STRINGS.en.causes)).toEqual(
        expect.arrayContaining(Object.keys(ERROR_STATUS)),
    );
});
