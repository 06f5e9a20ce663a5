import { useState } from "react";
import { View } from "react-native";
import { confirmNumber } from "../../actions/scriptEdits";
import { getRecord } from "../../context/useRecordsStore";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import { looseEnds } from "../../rules/review";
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
const ICONS = { placeholder: "create-outline", number: "help-circle-outline" };

/** As a string without offsets, so that typing redraws the list only when an item comes or goes. */
const pickItems = (script) =>
    JSON.stringify(
        script?.sections.flatMap((section, at) =>
            looseEnds(section).map(({ kind, text }, index) => ({ kind, text, at, index })),
        ) ?? [],
    );

/** The placeholders to fill and numbers to confirm. Each leads to its place, and goes when fixed. */
const BeforeRecording = ({ episodeId }) => {
    const { outline, review } = useStrings();
    const items = JSON.parse(useRecord(episodeId, "script", pickItems));
    const [isExpanded, setIsExpanded] = useState(false);
    const places = usePlaces();
    if (!items.length) return null;

    const renderItem = ({ kind, text, at, index }) => {
        const section = () => getRecord(episodeId, "script").sections[at];
        const show = () => {
            const start = looseEnds(section())[index]?.start ?? 0;
            places.visit(section().id, (card) => card.select(start, start + text.length));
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
                {kind === "number" && (
                    <Button
                        variant="compact"
                        label={review.numberIsRight}
                        aria-label={`${review.numberIsRight}: ${text}`}
                        onPress={() => confirmNumber(episodeId, section().id, text)}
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
