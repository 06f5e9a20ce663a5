import { useEffect, useRef } from "react";
import { View } from "react-native";
import { getRecord } from "../../context/useRecordsStore";
import { openEpisodeScreen } from "../../hooks/navigation";
import { useRecord } from "../../hooks/useEpisode";
import { useQuestions } from "../../hooks/useQuestions";
import { useStrings } from "../../hooks/useStrings";
import { findSection } from "../../rules/script";
import AnswerField from "../AnswerField";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import { usePage } from "../ui/ScrollingPage";

/** What only the host can answer, with the shortfall if there is one. `isSought` scrolls to it. */
const Questions = ({ episodeId, isSought }) => {
    const text = useStrings().outline.questions;
    const { questions, answered, shortfall } = useQuestions(episodeId);
    const hasScript = useRecord(episodeId, "script", Boolean);
    const page = usePage();
    const frame = useRef(null);
    useEffect(() => {
        if (isSought) page.jumpTo(frame.current);
    }, [isSought, page]);
    if (!questions.length && !shortfall) return null;

    const renderQuestion = ({ question, sectionId }, index) => (
        <View key={index} className="gap-2">
            <AppText>{question}</AppText>
            <AnswerField
                episodeId={episodeId}
                question={question}
                about={findSection(getRecord(episodeId, "outline"), sectionId)?.heading}
            />
        </View>
    );

    return (
        <Card ref={frame} collapsable={false} className="mt-2 gap-5 border border-generation">
            <View className="gap-2">
                <View className="flex-row items-center gap-2">
                    <Heading title={questions.length ? text.title : text.thin} className="flex-1" />
                    {questions.length > 0 && (
                        <Badge
                            label={text.answered(answered, questions.length)}
                            tone={answered === questions.length ? "success" : "generation"}
                        />
                    )}
                </View>
                {shortfall ? (
                    <AppText variant="caption" tone="warning">
                        {text.shortfall(shortfall)}
                    </AppText>
                ) : null}
                {questions.length > 0 && (
                    <AppText variant="caption" tone="muted">
                        {hasScript ? text.hintAfterScript : text.hint}
                    </AppText>
                )}
            </View>
            {questions.map(renderQuestion)}
            {shortfall ? (
                <Button
                    variant="compact"
                    label={text.addMaterial}
                    onPress={() => openEpisodeScreen("background", episodeId)}
                    className="self-start"
                />
            ) : null}
        </Card>
    );
};

export default Questions;
