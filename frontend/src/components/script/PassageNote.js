import { isFilled } from "@youliao/contract";
import { Pressable, View } from "react-native";
import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import TextField from "../ui/TextField";

const TONES = { invented: "danger", avoid: "danger", missing: "warning" };

const Answer = ({ passage: { question, answer = "", isAnswered }, onType, onAdd }) => {
    const { review } = useStrings();
    if (isAnswered) {
        return (
            <View className="gap-1">
                <AppText tone="soft" numberOfLines={3}>
                    {answer}
                </AppText>
                <View className="flex-row items-center gap-1">
                    <Icon name="checkmark-circle" tone="success" size={16} />
                    <AppText variant="caption" tone="success" aria-live="polite" className="flex-1">
                        {review.answered}
                    </AppText>
                </View>
            </View>
        );
    }
    return (
        <>
            <TextField
                label={review.answerTo(question)}
                isLabelHidden
                multiline
                placeholder={review.answerExample}
                value={answer}
                onChangeText={onType}
            />
            {isFilled(answer) && <Button icon="add" label={review.addAnswer} onPress={onAdd} />}
        </>
    );
};

/** What the check said about one passage: the quote, why, and the question that would fix it. */
const PassageNote = ({ passage, onShow, onType, onAdd }) => {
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
                    <Answer passage={passage} onType={onType} onAdd={onAdd} />
                </>
            )}
        </View>
    );
};

export default PassageNote;
