import { ScrollView } from "react-native";
import EmptyState from "./ui/EmptyState";

/** Fills the window when no screen can be drawn. It needs no navigator around it. */
const FullScreenMessage = (props) => (
    <ScrollView role="main" className="flex-1 bg-page" contentContainerClassName="grow px-4 py-12">
        <EmptyState icon="alert-circle" level={1} {...props} />
    </ScrollView>
);

export default FullScreenMessage;
