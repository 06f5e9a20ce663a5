import { isApplicable, isFilled } from "@youliao/contract";
import { View } from "react-native";
import { applyEdit, dismissPassage } from "../../actions/lineEdits";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import { answerTo } from "../../rules/answers";
import AnswerField from "../AnswerField";
import GenerateButton from "../generation/GenerateButton";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Finding from "./Finding";
import { Change } from "./MarkedText";
import { useShowPassages } from "./useShowPassages";

/** The answer is saved as it is typed, in a record of its own that outlives the passage. */
const Question = ({ episodeId, section, question }) => {
    const { review } = useStrings();
    const isAnswered = useRecord(episodeId, "answers", (all) => isFilled(answerTo(all, question)));
    return (
        <>
            <AppText variant="strong">{question}</AppText>
            <AnswerField
                episodeId={episodeId}
                question={question}
                about={section.heading || undefined}
            />
            {isAnswered && (
                <>
                    <AppText variant="caption" tone="muted">
                        {review.answered}
                    </AppText>
                    <GenerateButton
                        variant="compact"
                        hidesAllowance
                        task={{ episodeId, kind: "section", sectionId: section.id }}
                        label={review.rewriteWithAnswer}
                    />
                </>
            )}
        </>
    );
};

/** What the check said about one passage. Unless it `isPlaced` under its quote, it shows that. */
const PassageCard = ({ episodeId, section, passage, isPlaced }) => {
    const { review } = useStrings();
    const showPassages = useShowPassages(episodeId);
    const { quote, replacement, reason, question } = passage;
    const isEdit = isApplicable(section.body, passage);
    const settle = (action) => () =>
        action(episodeId, section.id, passage, () => showPassages(section.order));
    const dismiss = (
        <Button
            variant="quiet"
            label={review.dismiss}
            aria-label={review.dismissWhat(quote || reason)}
            onPress={settle(dismissPassage)}
        />
    );

    return (
        <View className="gap-2 rounded-card bg-panel p-3">
            <View className="flex-row items-start gap-2">
                <Finding passage={passage} className="flex-1" />
                {!isEdit && dismiss}
            </View>
            {!isPlaced && quote ? (
                <AppText tone="soft">{isEdit ? <Change passage={passage} /> : quote}</AppText>
            ) : null}
            {isFilled(question) && <Question {...{ episodeId, section, question }} />}
            {isEdit && (
                <View className="flex-row flex-wrap justify-end gap-2">
                    {dismiss}
                    <Button
                        variant="compact"
                        icon="checkmark"
                        label={review.apply}
                        aria-label={review.applyWhat(quote, replacement)}
                        onPress={settle(applyEdit)}
                    />
                </View>
            )}
        </View>
    );
};

export default PassageCard;
