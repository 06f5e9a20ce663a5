import { LIMITS } from "@youliao/contract";
import { useRef, useState } from "react";
import { View } from "react-native";
import { useStrings } from "../../hooks/useStrings";
import { moveItem, removeAt, replaceAt } from "../../rules/lists";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import ReorderList from "../ui/ReorderList";
import TextField from "../ui/TextField";

const MustCoverList = ({ points, onChange }) => {
    const { label, hint, item, add, full, example } = useStrings().background.mustCover;
    // Points are stored as bare strings, but a card needs an id that follows it when it moves.
    const [ids, setIds] = useState(() => points.map((_, index) => `saved-${index}`));
    const added = useRef(0);
    const isFull = points.length >= LIMITS.mustCoverItems;

    const rearrange = (change) => {
        setIds(change(ids));
        onChange(change(points));
    };

    const append = () => {
        added.current += 1;
        setIds([...ids, `added-${added.current}`]);
        onChange([...points, ""]);
    };

    const renderBody = ({ id, text }, index) => (
        <TextField
            label={item(index + 1)}
            isLabelHidden
            look="line"
            multiline
            autoFocus={id === `added-${added.current}`}
            placeholder={example}
            value={text}
            max={LIMITS.mustCoverItem}
            onChangeText={(typed) => onChange(replaceAt(points, index, typed))}
        />
    );

    return (
        <View className="gap-2">
            <Heading title={label} hint={hint} />
            {points.length > 0 && (
                <ReorderList
                    items={points.map((text, index) => ({ id: ids[index], text }))}
                    nameOf={item}
                    renderBody={renderBody}
                    onMove={(from, to) => rearrange((all) => moveItem(all, from, to))}
                    onRemove={(index) => rearrange((all) => removeAt(all, index))}
                />
            )}
            <Button
                variant="compact"
                icon="add"
                label={isFull ? full(LIMITS.mustCoverItems) : add}
                disabled={isFull}
                onPress={append}
                className="self-start"
            />
        </View>
    );
};

export default MustCoverList;
