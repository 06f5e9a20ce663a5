import { JSONParser } from "@streamparser/json";

/**
 * Follows a JSON reply as it streams. `onGrowth` gets the fields that are complete, each time that
 * one ends, and the list named `openList` as far as its items are complete. A reply that is not
 * strict JSON simply stops growing: the asker reads all of it, more leniently, at the end.
 *
 * @returns {{onChunk: Function, onRestart: Function}} Options for `ask.json`.
 */
export const followJson = (openList, onGrowth) => {
    let parser, fields, hasGrown;

    const begin = () => {
        fields = {};
        parser = new JSONParser({ paths: ["$.*", `$.${openList}.*`] });
        parser.onError = () => {};
        parser.onValue = ({ key, value, stack }) => {
            if (stack.length > 1) fields[openList] = [...(fields[openList] ?? []), value];
            else fields[key] = value;
            hasGrown = true;
        };
    };

    return {
        onChunk(chunk) {
            const from = parser ? 0 : chunk.indexOf("{");
            if (from < 0) return;
            if (!parser) begin();
            hasGrown = false;
            parser.write(chunk.slice(from));
            // The parser swallows what its callback throws, so `onGrowth` is called outside it.
            if (hasGrown) onGrowth(fields);
        },
        onRestart() {
            parser = undefined;
        },
    };
};
