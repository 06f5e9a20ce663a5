import { router } from "expo-router";
import { useStrings } from "../hooks/useStrings";
import EmptyState from "./ui/EmptyState";
import Screen from "./ui/Screen";

const NotFound = () => {
    const { common, notFound } = useStrings();
    return (
        <Screen title={common.appName}>
            <EmptyState
                icon="search"
                {...notFound}
                action={{ label: common.toLibrary, onPress: () => router.dismissTo("/") }}
            />
        </Screen>
    );
};

export default NotFound;
