import { countSpoken, countTyped, isFilled, LIMITS } from "@youliao/contract";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { explainRefusal } from "../../actions/generation";
import { adoptPastedScript, getPastedText, typePastedText } from "../../actions/pastedScript";
import { episodeRoute } from "../../hooks/navigation";
import { useRecord } from "../../hooks/useEpisode";
import { useField } from "../../hooks/useField";
import { useStrings } from "../../hooks/useStrings";
import { formatCount } from "../../rules/formatting";
import { placeOf } from "../../rules/readingOrder";
import { splitScript } from "../../rules/splitScript";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import TextField from "../ui/TextField";

/** The sections that the text will become. */
const Preview = ({ text }) => {
    const strings = useStrings();
    const sections = useMemo(() => splitScript(text), [text]);
    const renderSection = (section, order) => {
        const charCount = countSpoken(section.body);
        const { title, detail } = placeOf({ ...section, order, charCount }, strings);
        return (
            <View key={order} className="flex-row items-center gap-3">
                <AppText variant="label" tone="danger" className="min-w-5">
                    {order + 1}
                </AppText>
                <AppText numberOfLines={1} className="flex-1">
                    {title}
                </AppText>
                <AppText variant="caption" tone="muted">
                    {detail}
                </AppText>
            </View>
        );
    };
    return (
        <Card className="gap-2">
            <Heading title={strings.paste.willBe(sections.length)} hint={strings.paste.later} />
            {sections.map(renderSection)}
        </Card>
    );
};

/** Takes a script that the host wrote elsewhere. It is free, and needs no outline or network. */
const PasteScript = ({ episodeId }) => {
    const { common, groups, problems, paste: text } = useStrings();
    const hasScript = useRecord(episodeId, "script", Boolean);
    const [wasRefused, setWasRefused] = useState(false);
    const field = useField(
        () => getPastedText(episodeId),
        (typed) => typePastedText(episodeId, typed),
    );
    const fits = (typed) => isFilled(typed) && countTyped(typed) <= LIMITS.script;

    const adopt = () => {
        const typed = getPastedText(episodeId);
        if (!isFilled(typed)) return setWasRefused(true);
        if (!fits(typed)) {
            return explainRefusal(problems.tooLong(groups.script, formatCount(LIMITS.script)));
        }
        adoptPastedScript(episodeId);
        router.dismissTo(episodeRoute("script", episodeId));
    };

    return (
        <Screen title={text.title} footer={<Button label={text.adopt} onPress={adopt} />}>
            {hasScript && <Notice message={text.replaces} />}
            <TextField
                label={text.label}
                hint={text.hint}
                look="window"
                multiline
                placeholder={text.example}
                max={LIMITS.script}
                error={wasRefused && !isFilled(field.value) ? common.required : undefined}
                {...field}
            />
            {fits(field.value) && <Preview text={field.value} />}
        </Screen>
    );
};

export default PasteScript;
