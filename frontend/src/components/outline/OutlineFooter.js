import { tint } from "../../constants/theme";
import { useRecord } from "../../hooks/useEpisode";
import { useQuestions } from "../../hooks/useQuestions";
import { useStrings } from "../../hooks/useStrings";
import GenerateButton from "../generation/GenerateButton";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

const Invitation = ({ label, onPress }) => (
    <Touchable
        aria-label={label}
        onPress={onPress}
        className="min-h-11 flex-row items-center gap-2 rounded-control px-4 py-1 active:opacity-70"
        style={{ backgroundColor: tint("generation") }}
    >
        <Icon name="chatbubble-ellipses" tone="generation" />
        <AppText variant="label" tone="generation" className="flex-1">
            {label}
        </AppText>
        <Icon name="arrow-down" tone="generation" size={16} />
    </Touchable>
);

/** Generate script, under an invitation to the questions until the host has been to them. */
const OutlineFooter = ({ episodeId, isSought, onSeek }) => {
    const { outline, script } = useStrings();
    const { questions, answered, shortfall } = useQuestions(episodeId);
    const hasScript = useRecord(episodeId, "script", Boolean);
    const invites = (questions.length > 0 || Boolean(shortfall)) && !answered && !isSought;
    const { invite, inviteWhenShort } = outline.questions;

    return (
        <>
            {invites && !hasScript && (
                <Invitation
                    label={(shortfall ? inviteWhenShort : invite)(questions.length)}
                    onPress={onSeek}
                />
            )}
            <GenerateButton
                task={{ episodeId, kind: "script", opensResult: true }}
                label={script.generate}
            />
        </>
    );
};

export default OutlineFooter;
