import { View } from "react-native";
import AppText from "../ui/AppText";

/** A run of fields under a rule and a small heading. */
const FormPart = ({ title, children }) => (
    <View className="gap-6 border-t border-divider pt-4">
        <AppText variant="label" tone="danger" role="heading" aria-level={2} className="-mb-2">
            {title}
        </AppText>
        {children}
    </View>
);

export default FormPart;
