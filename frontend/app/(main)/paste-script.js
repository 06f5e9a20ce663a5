import EpisodeGate from "../../src/components/EpisodeGate";
import PasteScript from "../../src/components/script/PasteScript";

const PasteScriptRoute = () => <EpisodeGate group="script" view={PasteScript} />;

export default PasteScriptRoute;
