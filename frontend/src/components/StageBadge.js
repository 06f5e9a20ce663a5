import { useStrings } from "../hooks/useStrings";
import Badge from "./ui/Badge";

const TONES = { draft: "soft", outlined: "info", scripted: "generation", recorded: "success" };

const StageBadge = ({ stage }) => <Badge label={useStrings().stages[stage]} tone={TONES[stage]} />;

export default StageBadge;
