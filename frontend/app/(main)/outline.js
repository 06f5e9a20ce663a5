import EpisodeGate from "../../src/components/EpisodeGate";
import Outline from "../../src/components/outline/Outline";

const OutlineRoute = () => <EpisodeGate group="outline" view={Outline} />;

export default OutlineRoute;
