import { View } from "react-native";
import AppText from "../ui/AppText";

/** A run of fields under a rule and a small heading. */
const FormPart = ({ title, hint, children }) => (
    <View className="gap-6 border-t border-divider pt-4">
        <View className="-mb-2">
            <AppText variant="label" tone="danger" role="heading" aria-level={2}>
                {title}
            </AppText>
            {hint ? (
                <AppText variant="caption" tone="muted">
                    {hint}
                </AppText>
            ) : null}
        </View>
        {children}
    </View>
);

export default FormPart;
