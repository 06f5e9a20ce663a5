import { MODES, TARGET_MINUTES } from "@youliao/contract";
import { useRef } from "react";
import { View } from "react-native";
import { useStrings } from "../../hooks/useStrings";
import GenerateButton from "../generation/GenerateButton";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import BackgroundChoice from "./BackgroundChoice";
import BackgroundField from "./BackgroundField";
import MustCoverList from "./MustCoverList";
import TitleField from "./TitleField";

/**
 * The title and background form, for a new episode or a saved one. Each field reads its own part of
 * `form`, so typing redraws no other. Neither action runs while the title is blank. `title` is
 * what its field starts with, `titleSlot` takes that field's place, and `notice` goes above.
 */
const BackgroundScreen = ({
    heading,
    form,
    notice,
    titleSlot,
    title,
    onChangeTitle,
    onSave,
    onGenerate,
}) => {
    const { common, modes, outline, background: text } = useStrings();
    const titleField = useRef(null);

    const withTitle = (action) => () => (titleField.current?.require() ?? true) && action();

    const field = (name, look) => <BackgroundField form={form} name={name} look={look} />;

    const footer = (
        <GenerateButton
            task={{ episodeId: form.id, kind: "outline", opensResult: true }}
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
                    <TitleField ref={titleField} initial={title} onChange={onChangeTitle} />
                )}
                <AppText variant="caption" tone="soft" className="border-l-2 border-accent pl-3">
                    {text.intro}
                </AppText>
                {field("audience")}
                {field("stance")}
                {field("experience", "tall")}
                <MustCoverList form={form} />
                {field("avoid")}
                {field("hostPersona")}
                <BackgroundChoice
                    form={form}
                    name="targetMinutes"
                    label={text.length}
                    options={TARGET_MINUTES.map((value) => ({
                        value,
                        label: String(value),
                        spokenLabel: text.minutes(value),
                    }))}
                />
                <BackgroundChoice
                    form={form}
                    name="approach"
                    label={outline.approach}
                    hints={text.approachHints}
                    options={["auto", ...MODES].map((value) => ({ value, label: modes[value] }))}
                />
            </View>
        </Screen>
    );
};

export default BackgroundScreen;
