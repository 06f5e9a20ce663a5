import { isFilled } from "@youliao/contract";
import { router } from "expo-router";
import { useState } from "react";
import { changeBackground } from "../../context/edits";
import { getEpisode, touchEpisode } from "../../context/useLibraryStore";
import { episodeRoute } from "../../hooks/navigation";
import { useEpisode, useRecord } from "../../hooks/useEpisode";
import { generate } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { EMPTY_BACKGROUND } from "../../rules/background";
import UnreadableNotice from "../UnreadableNotice";
import BackgroundScreen from "./BackgroundScreen";

const SavedBackground = ({ episodeId }) => {
    const { groups } = useStrings();
    const background = useRecord(episodeId, "background") ?? EMPTY_BACKGROUND;
    const isHeadUnreadable = useEpisode(episodeId, (episode) => episode?.isUnreadable);
    const [originalTitle] = useState(() => getEpisode(episodeId).title);
    const [title, setTitle] = useState(originalTitle);

    // An episode always has a title: while the field is blank, it keeps the one that it had.
    const changeTitle = (typed) => {
        setTitle(typed);
        touchEpisode(episodeId, { title: isFilled(typed) ? typed.trim() : originalTitle });
    };

    return (
        <BackgroundScreen
            heading={groups.background}
            form={{ id: episodeId, title, background }}
            titleSlot={
                isHeadUnreadable && <UnreadableNotice episodeId={episodeId} group="episode" />
            }
            onChangeTitle={changeTitle}
            onChange={(changes) => changeBackground(episodeId, changes)}
            onSave={() => router.dismissTo(episodeRoute("episode", episodeId))}
            onGenerate={() => generate({ episodeId, kind: "outline", opensResult: true })}
        />
    );
};

export default SavedBackground;
