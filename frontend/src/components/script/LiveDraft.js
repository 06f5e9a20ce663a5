import { countSpoken } from "@youliao/contract";
import { useEffect } from "react";
import { useJob } from "../../hooks/useJob";
import Card from "../ui/Card";
import { usePage } from "../ui/ScrollingPage";
import LiveText from "./LiveText";
import SectionHeader from "./SectionHeader";

const LiveSection = ({ episodeId, index, heading }) => {
    const text = useJob(episodeId, ({ liveText }) => liveText[index]) ?? "";
    return (
        <Card className="gap-3">
            <SectionHeader position={index + 1} heading={heading} count={countSpoken(text)} />
            <LiveText text={text} />
        </Card>
    );
};

/** A whole script as it is being written, all of its sections at once. */
const LiveDraft = ({ episodeId }) => {
    const page = usePage();
    const outline = useJob(episodeId, ({ request }) => request.outline);

    useEffect(() => page.toTop(), [page]);

    return outline?.sections.map(({ heading }, index) => (
        <LiveSection key={index} episodeId={episodeId} index={index} heading={heading} />
    ));
};

export default LiveDraft;
