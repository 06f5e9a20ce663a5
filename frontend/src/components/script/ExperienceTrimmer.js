import { countTyped, LIMITS } from "@youliao/contract";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { savedForm } from "../../actions/savedForm";
import { useStrings } from "../../hooks/useStrings";
import { useWatched } from "../../hooks/useWatched";
import BackgroundField from "../background/BackgroundField";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import { usePage } from "../ui/ScrollingPage";

/** The experience field, opened in place because an answer has taken it over its limit. */
const ExperienceTrimmer = ({ episodeId, onDone }) => {
    const { review } = useStrings();
    const form = savedForm(episodeId);
    const isOver = useWatched(() => countTyped(form.read().experience) > LIMITS.field);
    const page = usePage();
    const frame = useRef(null);

    useEffect(() => void page.reveal(frame.current), [page]);

    return (
        <View ref={frame} collapsable={false} className="gap-3">
            <Notice tone="warning" message={review.experienceFull} />
            <BackgroundField name="experience" look="window" form={form} />
            <Button variant="secondary" label={review.trimmed} disabled={isOver} onPress={onDone} />
        </View>
    );
};

export default ExperienceTrimmer;
