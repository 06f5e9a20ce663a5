import { JSONParser } from "@streamparser/json";

/**
 * Follows a JSON reply as it streams. `onGrowth` gets the fields that are complete, each time that
 * one ends, and the list named `openList` as far as its items are complete. A reply that is not
 * strict JSON simply stops growing: the asker reads all of it, more leniently, at the end.
 *
 * @returns {{onChunk: Function, onRestart: Function}} Options for `ask.json`.
 */
export const followJson = (openList, onGrowth) => {
    let parser;

    const begin = () => {
        const fields = {};
        parser = new JSONParser({ paths: ["$.*", `$.${openList}.*`] });
        parser.onError = () => {};
        parser.onValue = ({ key, value, stack }) => {
            if (stack.length > 1) fields[openList] = [...(fields[openList] ?? []), value];
            else fields[key] = value;
            grown.push({ ...fields });
        };
    };

    // The parser swallows what its callback throws, so `onGrowth` is called outside it.
    const grown = [];
    return {
        onChunk(chunk) {
            const from = parser ? 0 : chunk.indexOf("{");
            if (from < 0) return;
            if (!parser) begin();
            parser.write(chunk.slice(from));
            const latest = grown.splice(0).at(-1);
            if (latest) onGrowth(latest);
        },
        onRestart() {
            parser = undefined;
        },
    };
};
