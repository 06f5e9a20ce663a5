import { useEffect } from "react";
import { View } from "react-native";
import { useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { OPENING_LINES } from "../../rules/outline";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import { usePage } from "../ui/ScrollingPage";
import ApproachLine from "./ApproachLine";
import Bullet from "./Bullet";
import SectionLength from "./SectionLength";

const Section = ({ name, heading, minutes, points }) => (
    <Card>
        <View className="flex-row flex-wrap justify-between gap-x-2">
            <AppText variant="label" tone="muted">
                {name}
            </AppText>
            <SectionLength minutes={minutes} />
        </View>
        <AppText variant="strong">{heading}</AppText>
        {points.map((point, index) => (
            <View key={index} className="flex-row">
                <Bullet />
                <AppText tone="soft" className="flex-1 pt-2">
                    {point}
                </AppText>
            </View>
        ))}
    </Card>
);

/** The outline as far as it has arrived, to read only. */
const LiveOutline = ({ episodeId }) => {
    const { outline: text } = useStrings();
    const outline = useJob(episodeId, (job) => job.liveOutline);
    const page = usePage();
    useEffect(() => void page.toTop(), [page]);
    if (!outline) return null;

    const lines = [...OPENING_LINES, "thread"].filter((name) => outline[name]);
    return (
        <>
            <Card>
                <ApproachLine mode={outline.mode} reason={outline.modeReason} />
            </Card>
            {lines.length > 0 && (
                <Card className="gap-4">
                    {lines.map((name) => (
                        <View key={name} className="gap-1">
                            <AppText variant="label" tone="danger">
                                {text[name]}
                            </AppText>
                            <AppText>{outline[name]}</AppText>
                        </View>
                    ))}
                </Card>
            )}
            {outline.sections.map((section, index) => (
                <Section key={index} name={text.section(index + 1)} {...section} />
            ))}
        </>
    );
};

export default LiveOutline;
