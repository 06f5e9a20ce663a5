import { ScrollView, useWindowDimensions, View } from "react-native";
import { useRecorderStore } from "../../context/useRecorderStore";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import RecorderNotice from "./RecorderNotice";
import TakeRow from "./TakeRow";

const selectNotice = ({ notice, hasUnsaved, isOnEarphones, phase }) => {
    if (notice) return notice;
    if (phase === "idle") return hasUnsaved ? "unsaved" : null;
    return isOnEarphones ? "earphones" : null;
};

/** A take and a half on the smallest phones, so that the script keeps its lines; three on most. */
const listHeightIn = (windowHeight) => Math.min(208, Math.max(92, 0.4 * windowHeight - 135));

/**
 * Under the script: what the recorder has to say and, between takes, the takes, newest first. The
 * list stands on the footer, so a notice above it never moves it under the finger.
 */
const TakeShelf = ({ episodeId }) => {
    const { studio } = useStrings();
    const { height } = useWindowDimensions();
    const notice = useRecorderStore(selectNotice);
    const isIdle = useRecorderStore((state) => state.phase === "idle");
    const takes = useRecord(episodeId, "recordings");

    return (
        <>
            {notice && (
                <ScrollView
                    tabIndex={0}
                    className="max-h-[60%] grow-0"
                    contentContainerClassName="px-4 py-2"
                >
                    <RecorderNotice notice={notice} />
                </ScrollView>
            )}
            {isIdle && takes && notice !== "denied" && (
                <ScrollView
                    testID="takes"
                    className="shrink-0 grow-0 border-t border-divider"
                    style={{ maxHeight: listHeightIn(height) }}
                    contentContainerClassName="px-4 py-2"
                >
                    <View role="list" aria-label={studio.takes} className="gap-2">
                        {[...takes].reverse().map((take) => (
                            <TakeRow key={take.id} take={{ ...take, episodeId }} />
                        ))}
                    </View>
                </ScrollView>
            )}
        </>
    );
};

export default TakeShelf;
