import { LIMITS } from "@youliao/contract";
import { memo, useState } from "react";
import { View } from "react-native";
import { editOutlineSection } from "../../actions/edits";
import { KEYSTROKE } from "../../context/redraws";
import { useSection } from "../../hooks/useSections";
import { useStrings } from "../../hooks/useStrings";
import { removeAt, replaceAt } from "../../rules/lists";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import TextField from "../ui/TextField";

/** The heading and points of one section of the outline. */
const SectionFields = ({ episodeId, sectionId, position }) => {
    const { list, outline: text } = useStrings();
    const section = useSection(episodeId, "outline", sectionId);
    const [addedAt, setAddedAt] = useState(null);
    if (!section) return null;

    const { heading, points } = section;
    const change = (edit, options) => editOutlineSection(episodeId, sectionId, edit, options);
    const changePoints = (edit, options) =>
        change((now) => ({ points: edit(now.points) }), options);

    const addPoint = () => {
        setAddedAt(points.length);
        changePoints((all) => [...all, ""]);
    };

    return (
        <View className="gap-1">
            <TextField
                label={text.heading(position)}
                isLabelHidden
                look="heading"
                multiline
                placeholder={text.headingExample}
                value={heading}
                max={LIMITS.heading}
                onChangeText={(typed) => change(() => ({ heading: typed }), KEYSTROKE)}
            />
            {points.map((point, index) => (
                <View key={index} className="-mr-3 flex-row">
                    <View className="mr-3 mt-5 h-1.5 w-1.5 rounded-full bg-danger" />
                    <View className="flex-1">
                        <TextField
                            label={text.point(position, index + 1)}
                            isLabelHidden
                            look="bare"
                            multiline
                            autoFocus={index === addedAt && !point}
                            placeholder={text.pointExample}
                            value={point}
                            max={LIMITS.point}
                            onChangeText={(typed) =>
                                changePoints((all) => replaceAt(all, index, typed), KEYSTROKE)
                            }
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
