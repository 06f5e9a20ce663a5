import EpisodeGate from "../../src/components/EpisodeGate";
import Studio from "../../src/components/studio/Studio";

const StudioScreen = () => <EpisodeGate group="recordings" view={Studio} />;

export default StudioScreen;
