import { openEpisodeScreen } from "../../hooks/navigation";
import { useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import Button from "../ui/Button";

/** Leads to pasting a script of the host's own. */
const PasteButton = ({ episodeId, ...props }) => (
    <Button
        variant="secondary"
        icon="clipboard-outline"
        label={useStrings().paste.open}
        disabled={useJob(episodeId, Boolean)}
        onPress={() => openEpisodeScreen("paste-script", episodeId)}
        {...props}
    />
);

export default PasteButton;
