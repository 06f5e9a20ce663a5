import { LIMITS } from "@youliao/contract";
import { View } from "react-native";
import { overflowToNotes } from "../../actions/notes";
import { useRows } from "../../hooks/useRows";
import { useStrings } from "../../hooks/useStrings";
import BoundField from "../BoundField";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import ReorderList from "../ui/ReorderList";

const MustCoverList = ({ form }) => {
    const { label, hint, item, add, full, example } = useStrings().background.mustCover;
    const points = useRows(
        () => form.read().mustCover,
        (mustCover) => form.change({ mustCover }),
    );
    const isFull = points.rows.length >= LIMITS.mustCoverItems;

    const renderBody = ({ isNew, read, write }, index) => (
        <BoundField
            label={item(index + 1)}
            isLabelHidden
            look="line"
            multiline
            autoFocus={isNew && !read()}
            placeholder={example}
            max={LIMITS.mustCoverItem}
            overflow={overflowToNotes(form, write, label)}
            read={read}
            write={write}
        />
    );

    return (
        <View className="gap-2">
            <Heading title={label} hint={hint} />
            {points.rows.length > 0 && (
                <ReorderList
                    items={points.rows}
                    nameOf={item}
                    renderBody={renderBody}
                    onMove={points.move}
                    onRemove={(index) => points.remove(index, item(index + 1))}
                />
            )}
            <Button
                variant="compact"
                icon="add"
                label={isFull ? full(LIMITS.mustCoverItems) : add}
                disabled={isFull}
                onPress={points.add}
                className="self-start"
            />
        </View>
    );
};

export default MustCoverList;
