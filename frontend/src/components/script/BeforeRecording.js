import { useState } from "react";
import { View } from "react-native";
import { dismissPassage } from "../../actions/lineEdits";
import { confirmNumber } from "../../actions/scriptEdits";
import { getRecord } from "../../context/useRecordsStore";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import { toSettle } from "../../rules/review";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import { MARK_TONES } from "./marks";
import { usePlaces } from "./places";

const SHOWN_AT_FIRST = 3;
const ICONS = {
    placeholder: "create-outline",
    number: "help-circle-outline",
    invented: "alert-circle-outline",
};

/** As a string without offsets, so that typing redraws the list only when an item comes or goes. */
const pickItems = (script) =>
    JSON.stringify(
        script?.sections.flatMap((section, at) =>
            toSettle(section).map(({ kind, text }, index) => ({ kind, text, at, index })),
        ) ?? [],
    );

/** Placeholders to fill, and numbers and claims to confirm. Each leads to its place until fixed. */
const BeforeRecording = ({ episodeId }) => {
    const { outline, review } = useStrings();
    const items = JSON.parse(useRecord(episodeId, "script", pickItems));
    const [isExpanded, setIsExpanded] = useState(false);
    const places = usePlaces();
    if (!items.length) return null;

    const renderItem = ({ kind, text, at, index }) => {
        const section = () => getRecord(episodeId, "script").sections[at];
        const find = () => toSettle(section())[index] ?? {};
        const show = () => {
            const { start = 0, passage } = find();
            places.visit(section().id, (card) =>
                passage ? card.review(passage) : card.select(start, start + text.length),
            );
        };
        const confirm = () => {
            const { passage } = find();
            if (passage) dismissPassage(episodeId, section().id, passage);
            else confirmNumber(episodeId, section().id, text);
        };
        return (
            <View
                key={`${at}/${index}`}
                className="flex-row items-center gap-2 border-t border-divider"
            >
                <Touchable
                    onPress={show}
                    className="flex-1 flex-row items-center gap-3 py-2 active:opacity-70"
                >
                    <Icon name={ICONS[kind]} tone={MARK_TONES[kind]} />
                    <View className="flex-1">
                        <AppText numberOfLines={2}>{text}</AppText>
                        <AppText variant="caption" tone="muted">
                            {`${outline.section(at + 1)} · ${review.looseEnds[kind]}`}
                        </AppText>
                    </View>
                    {kind === "placeholder" && (
                        <Icon name="chevron-forward" tone="muted" size={16} />
                    )}
                </Touchable>
                {kind !== "placeholder" && (
                    <Button
                        variant="compact"
                        label={review.isRight}
                        aria-label={`${review.isRight}: ${text}`}
                        onPress={confirm}
                    />
                )}
            </View>
        );
    };

    return (
        <Card className="pb-2">
            <View className="mb-2 flex-row items-center justify-between gap-2">
                <Heading title={review.beforeRecording} className="flex-1" />
                <Badge label={review.itemsLeft(items.length)} tone="warning" />
            </View>
            {(isExpanded ? items : items.slice(0, SHOWN_AT_FIRST)).map(renderItem)}
            {items.length > SHOWN_AT_FIRST && (
                <Button
                    variant="quiet"
                    icon={isExpanded ? "chevron-up" : "chevron-down"}
                    label={isExpanded ? review.showFewer : review.showAll}
                    aria-expanded={isExpanded}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            )}
        </Card>
    );
};

export default BeforeRecording;
