import { countTyped, LIMITS } from "@youliao/contract";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { changeBackground } from "../../context/edits";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import BackgroundField from "../background/BackgroundField";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import { usePage } from "../ui/ScrollingPage";

/** The experience field, opened in place because an answer has taken it over its limit. */
const ExperienceTrimmer = ({ episodeId, onDone }) => {
    const { review } = useStrings();
    const background = useRecord(episodeId, "background");
    const page = usePage();
    const frame = useRef(null);

    useEffect(() => void page.reveal(frame.current), [page]);

    if (!background) return null;
    return (
        <View ref={frame} collapsable={false} className="gap-3">
            <Notice tone="warning" message={review.experienceFull} />
            <BackgroundField
                name="experience"
                look="window"
                background={background}
                onChange={(changes) => changeBackground(episodeId, changes)}
            />
            <Button
                variant="secondary"
                label={review.trimmed}
                disabled={countTyped(background.experience) > LIMITS.field}
                onPress={onDone}
            />
        </View>
    );
};

export default ExperienceTrimmer;
