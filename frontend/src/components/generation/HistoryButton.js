import { useStrings } from "../../hooks/useStrings";
import { useVersions } from "../../hooks/useVersions";
import Button from "../ui/Button";
import { useSheet } from "../ui/Sheet";
import VersionList from "./VersionList";

/**
 * Opens the earlier versions of the outline, the show notes or a script's section, if there are
 * any. For a script and no `sectionId`, those of its removed sections.
 */
const HistoryButton = ({ episodeId, group, sectionId, ...props }) => {
    const { versions: text } = useStrings();
    const count = useVersions(episodeId, group, sectionId).length;
    const showSheet = useSheet();
    if (!count) return null;

    const title = group === "script" && !sectionId ? text.removed : text.earlier;
    const content = <VersionList episodeId={episodeId} group={group} sectionId={sectionId} />;
    return (
        <Button
            variant="quiet"
            icon="time-outline"
            label={text.counted(title, count)}
            onPress={() => showSheet({ title, content })}
            {...props}
        />
    );
};

export default HistoryButton;
