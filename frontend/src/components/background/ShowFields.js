import { FIXED_LINES } from "@youliao/contract";
import { useState } from "react";
import { useStrings } from "../../hooks/useStrings";
import { useWatched } from "../../hooks/useWatched";
import { filledFields } from "../../rules/background";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import BackgroundField from "./BackgroundField";
import FormPart from "./FormPart";

// The fields that an episode's form and the show profile both have.

const VOICE = ["audience", "hostPersona", "avoid"];
const VERBATIM = [...FIXED_LINES, "footer"];

const fieldsOf = (form, names) =>
    names.map((name) => <BackgroundField key={name} form={form} name={name} />);

export const VoiceFields = ({ form }) => fieldsOf(form, VOICE);

/** With `folds`, a button stands for the fields until one is wanted. */
export const FixedLineFields = ({ form, folds }) => {
    const { title, hint, add } = useStrings().background.fixedLines;
    const hasLines = useWatched(() => filledFields(form.read(), VERBATIM).length > 0);
    const [isOpen, setIsOpen] = useState(!folds);
    if (hasLines && !isOpen) setIsOpen(true);

    return (
        <FormPart title={title}>
            <AppText variant="caption" tone="muted" className="-mb-2 -mt-4">
                {hint}
            </AppText>
            {isOpen ? (
                fieldsOf(form, VERBATIM)
            ) : (
                <Button
                    variant="compact"
                    icon="add"
                    label={add}
                    onPress={() => setIsOpen(true)}
                    className="-mt-2 self-start"
                />
            )}
        </FormPart>
    );
};
