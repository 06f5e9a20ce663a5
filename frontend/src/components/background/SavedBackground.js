import { isFilled, LIMITS } from "@youliao/contract";
import { router } from "expo-router";
import { useState } from "react";
import { savedForm } from "../../actions/backgroundEdits";
import { askToConfirm } from "../../context/useDialogStore";
import { getEpisode, touchEpisode } from "../../context/useLibraryStore";
import { getStrings } from "../../context/useSettingsStore";
import { episodeRoute } from "../../hooks/navigation";
import { useEpisode } from "../../hooks/useEpisode";
import { generate } from "../../hooks/useJob";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useStrings } from "../../hooks/useStrings";
import { isTitle } from "../../rules/background";
import UnreadableNotice from "../UnreadableNotice";
import BackgroundScreen from "./BackgroundScreen";

const askToDropTitle = () =>
    askToConfirm({
        icon: "create",
        tone: "warning",
        ...getStrings().background.dropTitleQuestion(LIMITS.title),
    });

const SavedBackground = ({ episodeId }) => {
    const { groups } = useStrings();
    const isHeadUnreadable = useEpisode(episodeId, (episode) => episode?.isUnreadable);
    const [originalTitle] = useState(() => getEpisode(episodeId).title);
    const [isTitleTooLong, setIsTitleTooLong] = useState(false);
    useLeaveGuard(isTitleTooLong, askToDropTitle);

    // An episode always has a title. While the field is blank it keeps the one that it had, and
    // while the field is too long, the last one that fitted.
    const changeTitle = (typed) => {
        setIsTitleTooLong(isFilled(typed) && !isTitle(typed));
        if (isTitle(typed)) touchEpisode(episodeId, { title: typed.trim() });
        else if (!isFilled(typed)) touchEpisode(episodeId, { title: originalTitle });
    };

    return (
        <BackgroundScreen
            heading={groups.background}
            form={savedForm(episodeId)}
            titleSlot={
                isHeadUnreadable && <UnreadableNotice episodeId={episodeId} group="episode" />
            }
            title={originalTitle}
            onChangeTitle={changeTitle}
            onSave={() => router.dismissTo(episodeRoute("episode", episodeId))}
            onGenerate={() => generate({ episodeId, kind: "outline", opensResult: true })}
        />
    );
};

export default SavedBackground;
