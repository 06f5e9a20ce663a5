import { countSpoken } from "@youliao/contract";
import { memo } from "react";
import { View } from "react-native";
import { moveSponsor } from "../../actions/scriptSections";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import { FIXED_ICONS, sponsorPlaceOf } from "../../rules/readingOrder";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Length from "./Length";
import Place from "./Place";
import { usePlaces } from "./places";

const SponsorArrows = ({ episodeId }) => {
    const { list, script: text } = useStrings();
    const place = useRecord(episodeId, "script", (script) => script && sponsorPlaceOf(script));
    const last = useRecord(episodeId, "script", (script) => script?.sections.length);
    const places = usePlaces();
    const arrow = (step) => ({
        disabled: place + step < 0 || place + step > last,
        onPress: () => {
            moveSponsor(episodeId, step);
            places.follow("sponsor");
        },
    });
    return (
        <View className="-my-3 -mr-3 flex-row">
            <IconButton icon="arrow-up" label={list.moveUp(text.fixed.sponsor)} {...arrow(-1)} />
            <IconButton icon="arrow-down" label={list.moveDown(text.fixed.sponsor)} {...arrow(1)} />
        </View>
    );
};

/** The opening, the sponsor's copy or the sign-off, exactly as the background has it. */
const FixedLineCard = ({ episodeId, name, isReadOnly }) => {
    const { script: text } = useStrings();
    const body = useRecord(episodeId, "background", (background) => background?.[name]) ?? "";
    return (
        <Place id={name} className="gap-2 rounded-card border border-divider p-4">
            <View className="flex-row items-center gap-2">
                <Icon name={FIXED_ICONS[name]} tone="info" size={16} />
                <AppText
                    variant="label"
                    tone="info"
                    role="heading"
                    aria-level={2}
                    className="flex-1"
                >
                    {text.fixed[name]}
                </AppText>
                {name === "sponsor" && !isReadOnly && <SponsorArrows episodeId={episodeId} />}
            </View>
            <AppText testID={`fixed-${name}`} selectable>
                {body}
            </AppText>
            <View className="flex-row flex-wrap justify-between gap-x-3">
                <Length count={countSpoken(body)} />
                <AppText variant="caption" tone="muted">
                    {text.fixedHint}
                </AppText>
            </View>
        </Place>
    );
};

export default memo(FixedLineCard);
