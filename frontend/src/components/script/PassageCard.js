import { isFilled, LIMITS } from "@youliao/contract";
import { Pressable, View } from "react-native";
import { useAnswer } from "../../hooks/useAnswer";
import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import TextField from "../ui/TextField";

const TONES = { invented: "danger", avoid: "danger", missing: "warning" };

const Answer = ({ episodeId, question }) => {
    const { review } = useStrings();
    return (
        <TextField
            label={review.answerTo(question)}
            isLabelHidden
            multiline
            placeholder={review.answerExample}
            max={LIMITS.answer}
            {...useAnswer(episodeId, question)}
        />
    );
};

/** What the check said about one passage: the quote, why, and the question that would fix it. */
const PassageCard = ({ episodeId, passage, onShow }) => {
    const { review } = useStrings();
    const { kind = "generic", quote, reason, question } = passage;
    return (
        <View className="gap-2 rounded-card bg-panel p-3">
            <View className="flex-row">
                <Badge label={review.kinds[kind]} tone={TONES[kind] ?? "generation"} />
            </View>
            {quote ? (
                <Pressable
                    role="button"
                    aria-label={review.showInText(quote)}
                    onPress={onShow}
                    className="min-h-11 justify-center border-l-2 border-generation pl-3 active:opacity-70"
                >
                    <AppText tone="soft">{`「${quote}」`}</AppText>
                </Pressable>
            ) : null}
            <AppText variant="caption" tone="muted">
                {reason}
            </AppText>
            {isFilled(question) && (
                <>
                    <AppText variant="strong">{question}</AppText>
                    <Answer episodeId={episodeId} question={question} />
                </>
            )}
        </View>
    );
};

export default PassageCard;
