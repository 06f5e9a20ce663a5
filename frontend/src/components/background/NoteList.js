import { LIMITS } from "@youliao/contract";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { addNote, removeNote, writeNote } from "../../actions/notes";
import { useStrings } from "../../hooks/useStrings";
import { useWatched } from "../../hooks/useWatched";
import { formatCount } from "../../rules/formatting";
import { countNotes } from "../../rules/notes";
import BoundField from "../BoundField";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import FoldingField from "../ui/FoldingField";
import Heading from "../ui/Heading";
import Notice from "../ui/Notice";
import { usePage } from "../ui/ScrollingPage";
import RemovableItem from "./RemovableItem";

const FIELD_ABOVE = 96;

/** A ref for the list's frame. When a note with text joins it, the page shows where that went. */
const useRevealOnArrival = (notes) => {
    const page = usePage();
    const frame = useRef(null);
    const known = useRef(notes);
    useEffect(() => {
        const isNew = ({ id, text }) => text && !known.current.some((note) => note.id === id);
        if (notes.some(isNew)) page.jumpTo(frame.current, FIELD_ABOVE);
        known.current = notes;
    }, [notes, page]);
    return frame;
};

/** Long pasted texts, each folded to a few lines. They share one limit. */
const NoteList = ({ form }) => {
    const text = useStrings().background.notes;
    const notes = useWatched(() => form.read().notes);
    const [hasAdded, setHasAdded] = useState(false);
    const frame = useRevealOnArrival(notes);
    const count = countNotes(notes);
    const max = formatCount(LIMITS.notes);
    const isFull = notes.length >= LIMITS.noteItems;

    const add = () => {
        setHasAdded(true);
        addNote(form);
    };

    return (
        <View ref={frame} collapsable={false} className="gap-2">
            <Heading title={text.label} hint={text.hint(max)} />
            {notes.map(({ id }, index) => (
                <RemovableItem
                    key={id}
                    name={text.item(index + 1)}
                    onRemove={() => removeNote(form, index)}
                >
                    <BoundField
                        as={FoldingField}
                        label={text.item(index + 1)}
                        placeholder={text.example}
                        autoFocus={hasAdded && index === notes.length - 1}
                        read={() => form.read().notes.find((note) => note.id === id)?.text}
                        write={(typed) => writeNote(form, id, typed)}
                    />
                </RemovableItem>
            ))}
            {count > LIMITS.notes && (
                <Notice tone="danger" message={text.over(formatCount(count - LIMITS.notes), max)} />
            )}
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <Button
                    variant="compact"
                    icon="add"
                    label={isFull ? text.full(LIMITS.noteItems) : text.add}
                    disabled={isFull}
                    onPress={add}
                />
                {count > 0 && (
                    <AppText variant="caption" tone={count > LIMITS.notes ? "danger" : "muted"}>
                        {`${formatCount(count)} / ${max}`}
                    </AppText>
                )}
            </View>
        </View>
    );
};

export default NoteList;
