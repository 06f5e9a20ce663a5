import EpisodeGate from "../../src/components/EpisodeGate";
import Script from "../../src/components/script/Script";

const ScriptRoute = () => <EpisodeGate group="script" view={Script} />;

export default ScriptRoute;
