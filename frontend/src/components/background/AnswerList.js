import { View } from "react-native";
import { removeAnswer } from "../../actions/backgroundEdits";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import AnswerField from "../AnswerField";
import Heading from "../ui/Heading";
import RemovableItem from "./RemovableItem";

/** What the host has answered, whether the outline or the check asked. */
const AnswerList = ({ episodeId }) => {
    const { label, hint, item } = useStrings().background.answers;
    const answers = useRecord(episodeId, "answers");
    if (!answers?.length) return null;

    return (
        <View className="gap-2">
            <Heading title={label} hint={hint} />
            {answers.map(({ question }, index) => (
                <RemovableItem
                    key={question}
                    name={item(index + 1)}
                    title={question || item(index + 1)}
                    onRemove={() => removeAnswer(episodeId, index)}
                >
                    <AnswerField episodeId={episodeId} question={question} />
                </RemovableItem>
            ))}
        </View>
    );
};

export default AnswerList;
