import { countTyped } from "@youliao/contract";
import { useState } from "react";
import { Modal, ScrollView, View } from "react-native";
import { answerDialog, useDialogStore } from "../../context/useDialogStore";
import { useStrings } from "../../hooks/useStrings";
import AppText from "./AppText";
import Button from "./Button";
import IconTile from "./IconTile";
import KeyboardRoom from "./KeyboardRoom";
import TapShield from "./TapShield";
import TextField from "./TextField";

const dismiss = () => answerDialog(null);

const DialogPanel = ({ dialog }) => {
    const { common } = useStrings();
    const { icon = "help", tone = "danger", title, message, field, isMessage } = dialog;
    const [text, setText] = useState(field?.value ?? "");
    const canConfirm = !field || (text.trim() !== "" && countTyped(text) <= field.max);
    const confirm = () => canConfirm && answerDialog(text.trim());

    return (
        <View testID="dialog" className="w-full max-w-sm gap-4 rounded-control bg-panel p-6">
            <View className="items-center gap-2">
                <IconTile name={icon} tone={tone} size={56} isRound />
                <AppText
                    variant="strong"
                    role="heading"
                    aria-level={2}
                    className="mt-2 text-center"
                >
                    {title}
                </AppText>
                {message ? (
                    <AppText tone="soft" className="text-center">
                        {message}
                    </AppText>
                ) : null}
            </View>
            {field && (
                <TextField
                    {...field}
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={confirm}
                    returnKeyType="done"
                    autoFocus
                    selectTextOnFocus
                />
            )}
            <View className="mt-2 flex-row gap-2">
                {!isMessage && (
                    <Button
                        variant="secondary"
                        label={dialog.cancelLabel ?? common.cancel}
                        onPress={dismiss}
                        className="flex-1"
                    />
                )}
                <Button
                    label={dialog.confirmLabel ?? common.ok}
                    onPress={confirm}
                    disabled={!canConfirm}
                    className="flex-1"
                />
            </View>
        </View>
    );
};

/** Draws whatever `askToConfirm`, `askForText` or `tell` has opened. */
const DialogHost = () => {
    const { dialog, serial } = useDialogStore();
    if (!dialog) return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={dialog.title}
            onRequestClose={dismiss}
        >
            <KeyboardRoom isOverlay className="flex-1 bg-page/80">
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="grow items-center justify-center px-4 py-12"
                >
                    <DialogPanel key={serial} dialog={dialog} />
                </ScrollView>
                <TapShield key={serial} />
            </KeyboardRoom>
        </Modal>
    );
};

export default DialogHost;
