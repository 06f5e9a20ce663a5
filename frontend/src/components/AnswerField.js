import { useAnswer } from "../hooks/useAnswer";
import { useStrings } from "../hooks/useStrings";
import TextField from "./ui/TextField";

/** The field for one question's answer. The question itself is shown by whatever holds it. */
const AnswerField = ({ episodeId, question, about }) => {
    const { background, review } = useStrings();
    return (
        <TextField
            label={review.answerTo(question)}
            isLabelHidden
            multiline
            placeholder={background.answers.example}
            {...useAnswer(episodeId, question, about)}
        />
    );
};

export default AnswerField;
