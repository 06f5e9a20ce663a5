import EpisodeGate from "../../src/components/EpisodeGate";
import ShowNotes from "../../src/components/showNotes/ShowNotes";

const ShowNotesRoute = () => <EpisodeGate group="showNotes" view={ShowNotes} />;

export default ShowNotesRoute;
