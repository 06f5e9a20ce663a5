import { LIMITS } from "@youliao/contract";
import { useRef, useState } from "react";
import { View } from "react-native";
import { useField } from "../../hooks/useField";
import { useStrings } from "../../hooks/useStrings";
import { useWatched } from "../../hooks/useWatched";
import { moveItem, removeAt, replaceAt } from "../../rules/lists";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import ReorderList from "../ui/ReorderList";
import TextField from "../ui/TextField";

const PointField = ({ form, index, ...props }) => (
    <TextField
        {...props}
        {...useField(
            () => form.read().mustCover[index],
            (typed) => form.change({ mustCover: replaceAt(form.read().mustCover, index, typed) }),
        )}
    />
);

const MustCoverList = ({ form }) => {
    const { label, hint, item, add, full, example } = useStrings().background.mustCover;
    const points = useWatched(() => form.read().mustCover);
    // Points are stored as bare strings, but a card needs an id that follows it when it moves.
    const [ids, setIds] = useState(() => points.map((_, index) => `saved-${index}`));
    const added = useRef(0);
    const isFull = points.length >= LIMITS.mustCoverItems;

    const changePoints = (change) => form.change({ mustCover: change(form.read().mustCover) });

    const rearrange = (change) => {
        setIds(change(ids));
        changePoints(change);
    };

    const append = () => {
        added.current += 1;
        setIds([...ids, `added-${added.current}`]);
        changePoints((all) => [...all, ""]);
    };

    const renderBody = ({ id }, index) => (
        <PointField
            form={form}
            index={index}
            label={item(index + 1)}
            isLabelHidden
            look="line"
            multiline
            autoFocus={id === `added-${added.current}`}
            placeholder={example}
            max={LIMITS.mustCoverItem}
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
