import { array, integer, nat, record } from "fast-check";
import { holdsFor, hostText } from "../../../tests/support/properties";
import { createStreamReader } from "../streamReader";

const asStream = (lines, separator = "\n") =>
    lines.map((line) => JSON.stringify(line)).join(separator);
const DONE = { type: "done", result: "whole" };
const pieces = array(record({ index: integer({ min: 0, max: 7 }), text: hostText }));
const textLines = (sent) => sent.map((piece) => ({ type: "text", ...piece }));

test("however a stream is cut into chunks, each section's text joins up", () =>
    holdsFor(pieces, array(nat(600)), (sent, cuts) => {
        const stream = asStream([...textLines(sent), DONE], "\r\n");
        let shown;
        const reader = createStreamReader(({ texts }) => (shown = texts));
        cuts.sort((a, b) => a - b).forEach((cut) => reader.read(stream.slice(0, cut)));
        expect(reader.finish(stream)).toBe("whole");

        const expected = {};
        sent.forEach(({ index, text }) => (expected[index] = (expected[index] ?? "") + text));
        expect(shown).toEqual(expected);
    }));

test("a stream that stops anywhere before the end of its last line fails", () =>
    holdsFor(pieces, nat(), (sent, cut) => {
        const stream = asStream([...textLines(sent), DONE]);
        const reader = createStreamReader(() => {});
        expect(() => reader.finish(stream.slice(0, cut % stream.length))).toThrow("cut_off");
    }));

test("lines of a kind that this version does not know are passed over", () => {
    expect(createStreamReader(() => {}).finish(asStream([{ type: "ping" }, DONE]))).toBe("whole");
});
