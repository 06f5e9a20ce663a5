import EpisodeGate from "../../src/components/EpisodeGate";
import SavedBackground from "../../src/components/background/SavedBackground";

const BackgroundRoute = () => <EpisodeGate group="background" view={SavedBackground} />;

export default BackgroundRoute;
