import { memo, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useJob } from "../../hooks/useJob";
import { useSection } from "../../hooks/useSections";
import { useStrings } from "../../hooks/useStrings";
import { standingPassages } from "../../rules/review";
import Button from "../ui/Button";
import LiveText from "./LiveText";
import Place from "./Place";
import RewritePanel from "./RewritePanel";
import SectionEditor from "./SectionEditor";
import SectionHeader from "./SectionHeader";
import SectionMenu from "./SectionMenu";
import SectionReview from "./SectionReview";

/**
 * One section of the script. While the check has something to say about it, its text is shown with
 * those suggestions in place, until the host turns to typing there.
 */
const SectionCard = ({ episodeId, sectionId }) => {
    const { review } = useStrings();
    const section = useSection(episodeId, "script", sectionId);
    const autoRewrite = useJob(episodeId, ({ step, liveText }) =>
        step === "rewrite" ? liveText[sectionId] : undefined,
    );
    const isCheckAsked = useJob(episodeId, ({ task }) => task.kind === "check");
    const [isEditing, setIsEditing] = useState(false);
    // What a visitor came for. It is done once the text that it needs is drawn.
    const [errand, setErrand] = useState(null);
    const text = useRef(null);

    useEffect(() => {
        if (isCheckAsked) setIsEditing(false);
    }, [isCheckAsked]);
    useEffect(() => {
        if (text.current) errand?.run(text.current);
    }, [errand]);

    if (!section) return null;
    const count = standingPassages(section).length;
    const turnTo = (isToEdit, run) => {
        setIsEditing(isToEdit);
        setErrand({ run });
    };
    const offers = {
        select: (start, end) => turnTo(true, (editor) => editor.select(start, end)),
        review: (passage) => turnTo(false, (view) => view.show?.(passage)),
    };

    const renderText = () => {
        const props = { ref: text, episodeId, section };
        if (autoRewrite !== undefined && !isEditing) return <LiveText text={autoRewrite} />;
        if (count && !isEditing) return <SectionReview {...props} onEdit={offers.select} />;
        return <SectionEditor {...props} onFocus={() => setIsEditing(true)} />;
    };

    return (
        <Place id={sectionId} offers={offers} className="gap-3 rounded-card bg-card p-4">
            <SectionHeader
                order={section.order}
                heading={section.heading}
                count={section.charCount}
            >
                <SectionMenu episodeId={episodeId} sectionId={sectionId} order={section.order} />
            </SectionHeader>
            <View className="border-t border-divider pt-3">{renderText()}</View>
            {count > 0 && (
                <Button
                    variant="quiet"
                    tone="generation"
                    icon={isEditing ? "color-wand-outline" : "create-outline"}
                    label={isEditing ? review.seePassages(count) : review.editMyself}
                    onPress={
                        isEditing
                            ? () => offers.review()
                            : () => offers.select(section.body.length, section.body.length)
                    }
                    className="-my-2 -ml-2 self-start"
                />
            )}
            <RewritePanel episodeId={episodeId} sectionId={sectionId} />
        </Place>
    );
};

export default memo(SectionCard);
