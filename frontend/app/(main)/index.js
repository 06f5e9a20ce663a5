import EmptyState from "../../src/components/ui/EmptyState";
import Screen from "../../src/components/ui/Screen";
import { useStrings } from "../../src/hooks/useStrings";

const LibraryRoute = () => {
    const { common, library } = useStrings();
    return (
        <Screen isRoot title={common.appName}>
            <EmptyState icon="mic" title={library.emptyTitle} message={library.emptyMessage} />
        </Screen>
    );
};

export default LibraryRoute;
