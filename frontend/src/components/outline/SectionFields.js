import { LIMITS } from "@youliao/contract";
import { memo, useState } from "react";
import { View } from "react-native";
import { editOutlineSection } from "../../actions/outlineEdits";
import { getRecord } from "../../context/useRecordsStore";
import { useField } from "../../hooks/useField";
import { useSection } from "../../hooks/useSections";
import { useStrings } from "../../hooks/useStrings";
import { removeAt, replaceAt } from "../../rules/lists";
import { findSection } from "../../rules/script";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import TextField from "../ui/TextField";

const Field = ({ read, write, ...props }) => <TextField {...props} {...useField(read, write)} />;

/** The heading and points of one section of the outline. */
const SectionFields = ({ episodeId, sectionId, position }) => {
    const { list, outline: text } = useStrings();
    const section = useSection(episodeId, "outline", sectionId);
    const [addedAt, setAddedAt] = useState(null);
    if (!section) return null;

    const { points } = section;
    const current = () => findSection(getRecord(episodeId, "outline"), sectionId);
    const change = (edit) => editOutlineSection(episodeId, sectionId, edit);
    const changePoints = (edit) => change((now) => ({ points: edit(now.points) }));

    const addPoint = () => {
        setAddedAt(points.length);
        changePoints((all) => [...all, ""]);
    };

    return (
        <View className="gap-1">
            <Field
                label={text.heading(position)}
                isLabelHidden
                look="heading"
                multiline
                placeholder={text.headingExample}
                read={() => current()?.heading}
                max={LIMITS.heading}
                write={(typed) => change(() => ({ heading: typed }))}
            />
            {points.map((point, index) => (
                <View key={index} className="-mr-3 flex-row">
                    <View className="mr-3 mt-5 h-1.5 w-1.5 rounded-full bg-danger" />
                    <View className="flex-1">
                        <Field
                            label={text.point(position, index + 1)}
                            isLabelHidden
                            look="bare"
                            multiline
                            autoFocus={index === addedAt && !point}
                            placeholder={text.pointExample}
                            read={() => current()?.points[index]}
                            max={LIMITS.point}
                            write={(typed) => changePoints((all) => replaceAt(all, index, typed))}
                        />
                    </View>
                    <IconButton
                        icon="close"
                        tone="muted"
                        label={list.remove(text.point(position, index + 1))}
                        onPress={() => changePoints((all) => removeAt(all, index))}
                    />
                </View>
            ))}
            <Button
                variant="quiet"
                icon="add"
                label={text.addPoint}
                disabled={points.length >= LIMITS.points}
                onPress={addPoint}
                className="-mb-2 -ml-3 self-start"
            />
        </View>
    );
};

export default memo(SectionFields);
