import EpisodeGate from "../../src/components/EpisodeGate";
import Hub from "../../src/components/hub/Hub";

const HubRoute = () => <EpisodeGate view={Hub} />;

export default HubRoute;
