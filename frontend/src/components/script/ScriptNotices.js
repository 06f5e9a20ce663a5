import { View } from "react-native";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import { hasOutlineChanged } from "../../rules/outline";
import Notice from "../ui/Notice";
import { useSheet } from "../ui/Sheet";
import { WrittenSections } from "./BrokenDraft";

/** Says that the outline has moved on, or that a script to replace this one is half written. */
const ScriptNotices = ({ episodeId }) => {
    const { script: text } = useStrings();
    const writtenFrom = useRecord(episodeId, "script", (script) => script?.outline);
    const outline = useRecord(episodeId, "outline");
    const partial = useRecord(episodeId, "partialScript");
    const showSheet = useSheet();

    const showWritten = () =>
        showSheet({
            title: text.seeWritten,
            content: (
                <View className="gap-2">
                    <WrittenSections written={partial.written} />
                </View>
            ),
        });

    return (
        <>
            {partial && !partial.isDismissed && (
                <Notice
                    message={text.brokenReplacement(partial.written.length)}
                    action={{ label: text.seeWritten, onPress: showWritten }}
                />
            )}
            {hasOutlineChanged(outline, writtenFrom) && <Notice message={text.outlineChanged} />}
        </>
    );
};

export default ScriptNotices;
