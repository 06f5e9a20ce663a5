import { countSpoken } from "@youliao/contract";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { declineRewrite, takeRewrite } from "../../actions/scriptEdits";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useJob } from "../../hooks/useJob";
import { useSection } from "../../hooks/useSections";
import { useStrings } from "../../hooks/useStrings";
import { rewrittenSection } from "../../rules/scriptVersions";
import { findingsFor } from "../../rules/verdict";
import GenerateButton from "../generation/GenerateButton";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import { usePage } from "../ui/ScrollingPage";
import Finding from "./Finding";
import Length from "./Length";
import LiveText from "./LiveText";
import MarkedText from "./MarkedText";
import { usePlaces } from "./places";

/** The waiting text, what its check said, and the choice. */
const Waiting = ({ episodeId, section }) => {
    const { review: words, rewrite: text } = useStrings();
    const { id: sectionId, rewrite } = section;
    const isChecking = useJob(episodeId, ({ task }) => task.sectionId === sectionId);
    const places = usePlaces();
    const fresh = rewrittenSection(section, rewrite);
    const shown = rewrite.review ? { ...fresh, ...findingsFor(fresh, rewrite.review) } : fresh;

    const status = () => {
        if (rewrite.review && shown.passages.length) return text.flagged(shown.passages.length);
        if (isChecking) return text.checking;
        return rewrite.review ? text.clean : text.unchecked;
    };
    useAnnouncement(status());

    const choose = (action) => () => {
        action(episodeId, sectionId);
        places.follow(sectionId);
    };

    return (
        <>
            <MarkedText section={shown} />
            <View className="gap-2 border-t border-divider pt-3">
                <AppText variant="caption" tone="soft" aria-live="polite">
                    {status()}
                </AppText>
                {shown.passages.map((passage, index) => (
                    <Finding key={index} passage={passage} />
                ))}
                {!rewrite.review && !isChecking && (
                    <GenerateButton
                        variant="compact"
                        icon="search"
                        hidesAllowance
                        task={{ episodeId, kind: "check", sectionId }}
                        label={words.finishCheck}
                    />
                )}
            </View>
            <View className="flex-row flex-wrap gap-2">
                <Button
                    variant="secondary"
                    label={text.decline}
                    onPress={choose(declineRewrite)}
                    className="grow"
                />
                <Button label={text.take} onPress={choose(takeRewrite)} className="grow" />
            </View>
        </>
    );
};

/** A section's new text, under the old one from its first word until the host has chosen. */
const RewriteChoice = ({ episodeId, sectionId, isWriting }) => {
    const { rewrite: text } = useStrings();
    const section = useSection(episodeId, "script", sectionId);
    const liveText = useJob(episodeId, (job) => job.liveText[sectionId]) ?? "";
    const page = usePage();
    const frame = useRef(null);

    useEffect(() => {
        if (isWriting) page.reveal(frame.current);
    }, [isWriting, page]);

    if (!isWriting && !section?.rewrite) return null;
    return (
        <View
            ref={frame}
            collapsable={false}
            className="gap-3 rounded-card border border-generation p-3"
        >
            <View className="flex-row flex-wrap gap-x-3">
                <AppText variant="label" tone="generation" role="heading" aria-level={2}>
                    {text.title}
                </AppText>
                <Length count={countSpoken(isWriting ? liveText : section.rewrite.body)} />
            </View>
            {isWriting ? (
                <LiveText text={liveText} />
            ) : (
                <Waiting episodeId={episodeId} section={section} />
            )}
        </View>
    );
};

export default RewriteChoice;
