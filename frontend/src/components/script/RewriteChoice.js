import { View } from "react-native";
import { declineRewrite, takeRewrite } from "../../actions/scriptEdits";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import { findSection } from "../../rules/script";
import AppText from "../ui/AppText";
import Button from "../ui/Button";

/** A section's new text, beside the old until the host has chosen. */
const RewriteChoice = ({ episodeId, sectionId }) => {
    const { script: text } = useStrings();
    const body = useRecord(
        episodeId,
        "script",
        (script) => findSection(script, sectionId)?.rewrite?.body,
    );
    if (!body) return null;
    return (
        <View className="gap-2 rounded-card bg-panel p-3">
            <AppText>{body}</AppText>
            <Button label={text.takeRewrite} onPress={() => takeRewrite(episodeId, sectionId)} />
            <Button
                variant="secondary"
                label={text.declineRewrite}
                onPress={() => declineRewrite(episodeId, sectionId)}
            />
        </View>
    );
};

export default RewriteChoice;
