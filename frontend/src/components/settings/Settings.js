import { router } from "expo-router";
import { View } from "react-native";
import { IS_RELEASE } from "../../constants/build";
import { LANGUAGES } from "../../constants/preferences";
import { STRINGS } from "../../constants/strings";
import { deleteAllData } from "../../actions/deletion";
import { restorePurchases } from "../../context/useBillingStore";
import { askToDelete } from "../../context/useDialogStore";
import { changeSettings, useSettingsStore } from "../../context/useSettingsStore";
import { useAllowance } from "../../hooks/useAllowance";
import { useBillingCall } from "../../hooks/useBillingCall";
import { useStrings } from "../../hooks/useStrings";
import BillingOutcome from "../BillingOutcome";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Screen from "../ui/Screen";
import Segments from "../ui/Segments";
import Backup from "./Backup";

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: STRINGS[value].languageName }));

const Plan = () => {
    const { generation, paywall, settings } = useStrings();
    const { status, run, retry } = useBillingCall();
    const left = useAllowance();
    const isPaid = left === Infinity;
    const paidPlan = IS_RELEASE ? paywall.title : settings.testPlan;

    return (
        <Card className="gap-3">
            <Heading
                title={isPaid ? paidPlan : settings.freePlan}
                hint={isPaid ? generation.unlimited : generation.left(left)}
            />
            <View className="flex-row flex-wrap gap-2">
                {!isPaid && (
                    <Button
                        variant="compact"
                        label={settings.upgrade}
                        onPress={() => router.navigate("/paywall")}
                    />
                )}
                <Button
                    variant="compact"
                    label={paywall.restore}
                    isBusy={status === "busy"}
                    onPress={() => run(restorePurchases)}
                />
            </View>
            <BillingOutcome status={status} onRetry={retry} />
        </Card>
    );
};

const Settings = () => {
    const { settings } = useStrings();
    const language = useSettingsStore((state) => state.uiLanguage);

    const wipe = async () => {
        const isSure = await askToDelete(settings.deleteAllTitle, settings.deleteAllMessage);
        if (isSure && (await deleteAllData())) router.dismissTo("/");
    };

    return (
        <Screen title={settings.title}>
            <Card className="gap-3">
                <Heading title={settings.language} hint={settings.languageHint} />
                <Segments
                    label={settings.language}
                    options={LANGUAGE_OPTIONS}
                    value={language}
                    onChange={(uiLanguage) => changeSettings({ uiLanguage })}
                />
            </Card>
            <Plan />
            <Backup />
            <Card className="gap-3">
                <Heading title={settings.privacy} />
                {settings.privacyStatement.map((paragraph) => (
                    <AppText key={paragraph} variant="caption" tone="soft">
                        {paragraph}
                    </AppText>
                ))}
            </Card>
            <Button
                variant="secondary"
                tone="danger"
                icon="trash-outline"
                label={settings.deleteAll}
                onPress={wipe}
            />
        </Screen>
    );
};

export default Settings;
