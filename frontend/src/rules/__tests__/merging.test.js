import { EMPTY_BACKGROUND } from "../background";
import { joinRecords } from "../merging";

test("a newer backup's blank fields do not erase what was typed on the phone", () => {
    const own = {
        ...EMPTY_BACKGROUND,
        stance: "舊的",
        experience: "躲在廁所",
        mustCover: ["房租"],
    };
    const backedUp = { ...EMPTY_BACKGROUND, stance: "新的", targetMinutes: 20 };
    expect(joinRecords("background", own, backedUp, true)).toEqual({
        ...own,
        stance: "新的",
        targetMinutes: 20,
    });
    expect(joinRecords("background", backedUp, own, false)).toBe(backedUp);
});
