import { LIMITS } from "@youliao/contract";
import { memo } from "react";
import { View } from "react-native";
import { getBackground } from "../../actions/backgroundEdits";
import { editOutlineSection } from "../../actions/outlineEdits";
import { getRecord } from "../../context/useRecordsStore";
import { useRows } from "../../hooks/useRows";
import { useStrings } from "../../hooks/useStrings";
import { useWatched } from "../../hooks/useWatched";
import { lengthScale } from "../../rules/outline";
import { findSection } from "../../rules/script";
import BoundField from "../BoundField";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Bullet from "./Bullet";
import SectionLength from "./SectionLength";

/** The heading, points and length of one section of the outline. */
const SectionFields = ({ episodeId, sectionId, position }) => {
    const { list, outline: text } = useStrings();
    const current = () => findSection(getRecord(episodeId, "outline"), sectionId);
    const change = (changes) => editOutlineSection(episodeId, sectionId, changes);
    const minutes = useWatched(() => current()?.minutes);
    const scale = useWatched(() =>
        lengthScale(getRecord(episodeId, "outline"), getBackground(episodeId)),
    );
    const { rows, add, remove } = useRows(
        () => current()?.points,
        (points) => change({ points }),
    );

    const renderPoint = ({ id, isNew, read, write }, index) => {
        const name = text.point(position, index + 1);
        return (
            <View key={id} className="-mr-3 flex-row">
                <Bullet />
                <View className="flex-1">
                    <BoundField
                        label={name}
                        isLabelHidden
                        look="bare"
                        multiline
                        autoFocus={isNew && !read()}
                        placeholder={text.pointExample}
                        max={LIMITS.point}
                        read={read}
                        write={write}
                    />
                </View>
                <IconButton
                    icon="close"
                    tone="muted"
                    label={list.remove(name)}
                    onPress={() => remove(index, name)}
                />
            </View>
        );
    };

    return (
        <View className="gap-1">
            <BoundField
                label={text.heading(position)}
                isLabelHidden
                look="heading"
                multiline
                placeholder={text.headingExample}
                max={LIMITS.heading}
                read={() => current()?.heading}
                write={(heading) => change({ heading })}
            />
            {rows.map(renderPoint)}
            <View className="-mb-2 -ml-3 flex-row flex-wrap items-center justify-between">
                <Button
                    variant="quiet"
                    icon="add"
                    label={text.addPoint}
                    disabled={rows.length >= LIMITS.points}
                    onPress={add}
                />
                <SectionLength minutes={minutes && minutes * scale} />
            </View>
        </View>
    );
};

export default memo(SectionFields);
