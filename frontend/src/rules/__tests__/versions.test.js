import { array, boolean } from "fast-check";
import { holdsFor } from "../../tests/support/properties";
import { bodyVersions } from "../versions";

test("a history keeps every typed version, and only the last ten of the others", () =>
    holdsFor(array(boolean(), { maxLength: 60, size: "max" }), (edits) => {
        const all = edits.map((isEdited, at) => ({ body: `第${at}版`, isEdited }));
        const { history } = [...all, { body: "最新的" }].reduce(
            (current, { body, isEdited }) => bodyVersions.replace(current, { body }, isEdited),
            null,
        );
        const bodies = (versions, isEdited) =>
            versions
                .filter((item) => item.isEdited === isEdited)
                .map((item) => (item.content ?? item).body);
        expect(bodies(history, true)).toEqual(bodies(all, true).reverse());
        expect(bodies(history, false)).toEqual(bodies(all, false).reverse().slice(0, 10));
    }));
