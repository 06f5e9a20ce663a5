import { isFilled, LIMITS, MODES, TARGET_MINUTES } from "@youliao/contract";
import { useRef, useState } from "react";
import { View } from "react-native";
import { useStrings } from "../../hooks/useStrings";
import GenerateButton from "../generation/GenerateButton";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import Screen from "../ui/Screen";
import Segments from "../ui/Segments";
import TextField from "../ui/TextField";
import BackgroundField from "./BackgroundField";
import MustCoverList from "./MustCoverList";

const Choice = ({ label, hint, ...props }) => (
    <View className="gap-2">
        <Heading title={label} hint={hint} />
        <Segments label={label} {...props} />
    </View>
);

/**
 * The title and background form, for a new episode or a saved one. Neither action runs while the
 * title is blank. `titleSlot` takes the title field's place, and `notice` goes above the form.
 */
const BackgroundScreen = ({
    heading,
    form: { id, title, background },
    notice,
    titleSlot,
    onChangeTitle,
    onChange,
    onSave,
    onGenerate,
}) => {
    const { common, groups, modes, outline, background: text } = useStrings();
    const titleInput = useRef(null);
    const [wasRefused, setWasRefused] = useState(false);
    const isBlank = !titleSlot && !isFilled(title);

    const withTitle = (action) => () => {
        if (!isBlank) return action();
        setWasRefused(true);
        titleInput.current?.focus();
    };

    const field = (name, look) => (
        <BackgroundField name={name} look={look} background={background} onChange={onChange} />
    );

    const footer = (
        <GenerateButton
            task={{ episodeId: id }}
            label={outline.generate}
            onPress={withTitle(onGenerate)}
            beside={
                <Button
                    variant="secondary"
                    label={common.save}
                    onPress={withTitle(onSave)}
                    className="min-w-20"
                />
            }
        />
    );

    return (
        <Screen title={heading} footer={footer}>
            {notice}
            <View className="gap-6">
                {titleSlot || (
                    <TextField
                        ref={titleInput}
                        label={groups.episode}
                        placeholder={text.titleExample}
                        value={title}
                        max={LIMITS.title}
                        error={wasRefused && isBlank ? text.titleRequired : undefined}
                        returnKeyType="done"
                        onChangeText={onChangeTitle}
                    />
                )}
                <AppText variant="caption" tone="soft" className="border-l-2 border-accent pl-3">
                    {text.intro}
                </AppText>
                {field("audience")}
                {field("stance")}
                {field("experience", "tall")}
                <MustCoverList
                    points={background.mustCover}
                    onChange={(mustCover) => onChange({ mustCover })}
                />
                {field("avoid")}
                {field("hostPersona")}
                <Choice
                    label={text.length}
                    options={TARGET_MINUTES.map((value) => ({
                        value,
                        label: String(value),
                        spokenLabel: text.minutes(value),
                    }))}
                    value={background.targetMinutes}
                    onChange={(targetMinutes) => onChange({ targetMinutes })}
                />
                <Choice
                    label={outline.approach}
                    hint={text.approachHints[background.approach]}
                    options={["auto", ...MODES].map((value) => ({ value, label: modes[value] }))}
                    value={background.approach}
                    onChange={(approach) => onChange({ approach })}
                />
            </View>
        </Screen>
    );
};

export default BackgroundScreen;
