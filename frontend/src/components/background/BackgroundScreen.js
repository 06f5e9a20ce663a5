import { MODES } from "@youliao/contract";
import { useRef } from "react";
import { View } from "react-native";
import { useStrings } from "../../hooks/useStrings";
import GenerateButton from "../generation/GenerateButton";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import AnswerList from "./AnswerList";
import BackgroundChoice from "./BackgroundChoice";
import BackgroundField from "./BackgroundField";
import FormPart from "./FormPart";
import LengthChoice from "./LengthChoice";
import MustCoverList from "./MustCoverList";
import NoteList from "./NoteList";
import { FixedLineFields, VoiceFields } from "./ShowFields";
import TitleField from "./TitleField";

/**
 * The title and background form, for a new episode or a saved one. Each field reads its own part of
 * `form`, so typing redraws no other. Neither action runs until the title will do. `title` is
 * what its field starts with, `titleSlot` takes that field's place, `notice` goes above it, and
 * `intro` below.
 */
const BackgroundScreen = ({
    heading,
    form,
    notice,
    intro,
    titleSlot,
    title,
    onChangeTitle,
    onSave,
    onGenerate,
}) => {
    const { common, modes, outline, background: text } = useStrings();
    const titleField = useRef(null);

    const withTitle = (action) => () => (titleField.current?.require() ?? true) && action();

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
                    <TitleField
                        ref={titleField}
                        form={form}
                        initial={title}
                        onChange={onChangeTitle}
                    />
                )}
                <AppText variant="caption" tone="soft" className="border-l-2 border-accent pl-3">
                    {intro ?? text.intro}
                </AppText>
                <BackgroundField form={form} name="experience" look="tall" />
                <NoteList form={form} />
                <AnswerList episodeId={form.id} />
                <FormPart title={text.parts.telling}>
                    <BackgroundField form={form} name="stance" />
                    <MustCoverList form={form} />
                    <LengthChoice form={form} label={text.length} />
                    <BackgroundChoice
                        form={form}
                        name="approach"
                        label={outline.approach}
                        hints={text.approachHints}
                        options={["auto", ...MODES].map((value) => ({
                            value,
                            label: modes[value],
                        }))}
                    />
                </FormPart>
                <FormPart title={text.parts.voice}>
                    <VoiceFields form={form} />
                </FormPart>
                <FixedLineFields form={form} folds />
            </View>
        </Screen>
    );
};

export default BackgroundScreen;
