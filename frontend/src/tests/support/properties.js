import { array, assert, constantFrom, property } from "fast-check";

/** Checks a property over the same generated cases on every run. */
export const holdsFor = (...arbitrariesThenCheck) =>
    assert(property(...arbitrariesThenCheck), { seed: 20260314, numRuns: 200 });

/** Text as hosts type and paste it. */
export const hostText = array(
    constantFrom(
        "我",
        "賠了",
        "３２",
        "30",
        "萬",
        "ETF",
        "ㄨㄛˇ",
        "😭",
        "。",
        " ",
        "\r\n",
        "\n",
        "〔",
        "〕",
        "〔你的例子〕",
        '"',
        "\\",
    ),
    { maxLength: 20 },
).map((pieces) => pieces.join(""));
