import { ScrollView, View } from "react-native";
import { useRecorderStore } from "../../context/useRecorderStore";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import RecorderNotice from "./RecorderNotice";
import TakeRow from "./TakeRow";

const selectNotice = ({ notice, hasUnsaved, phase }) =>
    notice ?? (hasUnsaved && phase === "idle" ? "unsaved" : null);

/** Under the script: what the recorder has to say and, between takes, the takes, newest first. */
const TakeShelf = ({ episodeId }) => {
    const { studio } = useStrings();
    const notice = useRecorderStore(selectNotice);
    const isIdle = useRecorderStore((state) => state.phase === "idle");
    const takes = useRecord(episodeId, "recordings");
    if (!notice && !(isIdle && takes)) return null;

    return (
        <ScrollView
            // A new notice starts the shelf at its top, where the notice is.
            key={notice}
            tabIndex={0}
            className={`grow-0 border-t border-divider ${notice ? "max-h-[60%]" : "max-h-[34%]"}`}
            contentContainerClassName="gap-2 px-4 py-2"
        >
            {notice && <RecorderNotice notice={notice} />}
            {isIdle && takes && (
                <View role="list" aria-label={studio.takes} className="gap-2">
                    {[...takes].reverse().map((take) => (
                        <TakeRow key={take.id} take={{ ...take, episodeId }} />
                    ))}
                </View>
            )}
        </ScrollView>
    );
};

export default TakeShelf;
