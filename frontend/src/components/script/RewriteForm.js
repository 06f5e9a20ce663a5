import { LIMITS } from "@youliao/contract";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { typeInstruction } from "../../actions/scriptEdits";
import { getRecord } from "../../context/useRecordsStore";
import { useField } from "../../hooks/useField";
import { generate } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { findSection } from "../../rules/script";
import GenerateButton from "../generation/GenerateButton";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import Heading from "../ui/Heading";
import { usePage } from "../ui/ScrollingPage";
import TextField from "../ui/TextField";

const OPPOSITES = { shorter: "longer", longer: "shorter" };

/** Asks how to rewrite a section. What is typed stays with the section until a rewrite is taken. */
const RewriteForm = ({ episodeId, sectionId, onClose }) => {
    const { common, rewrite: text } = useStrings();
    const [wishes, setWishes] = useState([]);
    const read = () => findSection(getRecord(episodeId, "script"), sectionId)?.instruction ?? "";
    const field = useField(read, (typed) => typeInstruction(episodeId, sectionId, typed));
    const page = usePage();
    const frame = useRef(null);
    const task = { episodeId, kind: "section", sectionId };

    useEffect(() => void page.reveal(frame.current), [page]);

    const toggle = (wish) => {
        const others = wishes.filter((other) => other !== wish && other !== OPPOSITES[wish]);
        setWishes(wishes.includes(wish) ? others : [...others, wish]);
    };
    const asked = wishes.map((wish) => `${text.wishes[wish]}\n`).join("");
    const start = () => generate({ ...task, instruction: (asked + read()).trim() });

    return (
        <View ref={frame} collapsable={false} className="gap-3 rounded-card bg-panel p-3">
            <Heading isLabel title={text.how} hint={text.hint} />
            <View className="flex-row flex-wrap gap-2">
                {Object.entries(text.wishes).map(([wish, label]) => (
                    <Chip
                        key={wish}
                        label={label}
                        isOn={wishes.includes(wish)}
                        onPress={() => toggle(wish)}
                    />
                ))}
            </View>
            <TextField
                label={text.how}
                isLabelHidden
                multiline
                placeholder={text.example}
                max={LIMITS.instruction - asked.length}
                {...field}
            />
            <GenerateButton
                hidesAllowance
                icon={null}
                task={task}
                label={text.start}
                onPress={start}
                beside={<Button variant="secondary" label={common.cancel} onPress={onClose} />}
            />
        </View>
    );
};

export default RewriteForm;
