import { View } from "react-native";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Heading from "../ui/Heading";

/** The lines that the relay kept out of the notes, each with its reason. Copy leaves them out. */
const HeldBack = ({ episodeId }) => {
    const { showNotes: text } = useStrings();
    const lines = useRecord(episodeId, "showNotes", (notes) => notes?.heldBack);
    if (!lines?.length) return null;
    return (
        <Card className="gap-3">
            <Heading title={text.heldBack(lines.length)} hint={text.heldBackHint} />
            {lines.map(({ line, reason }, index) => (
                <View key={index} className="border-l-2 border-warning pl-3">
                    <AppText tone="soft" selectable>
                        {line}
                    </AppText>
                    <AppText variant="caption" tone="warning">
                        {reason}
                    </AppText>
                </View>
            ))}
        </Card>
    );
};

export default HeldBack;
