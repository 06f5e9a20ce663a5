import { openEpisodeScreen } from "../hooks/navigation";
import { useStrings } from "../hooks/useStrings";
import Button from "./ui/Button";

const OpenStudioButton = ({ episodeId }) => (
    <Button
        icon="mic"
        label={useStrings().script.openStudio}
        onPress={() => openEpisodeScreen("studio", episodeId)}
    />
);

export default OpenStudioButton;
