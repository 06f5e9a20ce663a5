import { isFilled } from "@youliao/contract";
import { useRef } from "react";
import { offerUndo } from "../context/useUndoStore";
import { insertAt, moveItem, removeAt, replaceAt } from "../rules/lists";
import { useStrings } from "./useStrings";
import { useWatched } from "./useWatched";

/**
 * A stored list of bare strings as rows to edit. An input owns its text, so each row has an `id`
 * that follows it when others move or go. A row's `read` and `write` are for `useField`.
 *
 * @param {() => string[] | undefined} read
 * @param {(texts: string[]) => void} write
 */
export const useRows = (read, write) => {
    const { list } = useStrings();
    const texts = useWatched(read) ?? [];
    const own = useRef({ ids: [], made: 0, added: null }).current;
    const nextId = () => `row-${own.made++}`;
    while (own.ids.length < texts.length) own.ids.push(nextId());

    const insert = (at, text) => {
        const id = nextId();
        own.ids = insertAt(own.ids, at, id);
        own.added = text ? null : id;
        write(insertAt(read(), at, text));
    };

    return {
        rows: texts.map((_, index) => ({
            id: own.ids[index],
            isNew: own.ids[index] === own.added,
            read: () => read()?.[index],
            write: (text) => write(replaceAt(read(), index, text)),
        })),
        add: () => insert(read().length, ""),
        move: (from, to) => {
            own.ids = moveItem(own.ids, from, to);
            write(moveItem(read(), from, to));
        },
        /** `name` is what the undo bar calls the row. */
        remove: (at, name) => {
            const text = read()[at];
            own.ids = removeAt(own.ids, at);
            write(removeAt(read(), at));
            if (isFilled(text)) offerUndo(list.removed(name), () => insert(at, text));
        },
    };
};
