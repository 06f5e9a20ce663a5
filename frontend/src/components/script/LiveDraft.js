import { withFixedLines } from "@youliao/contract";
import { useEffect } from "react";
import { useJob } from "../../hooks/useJob";
import { usePage } from "../ui/ScrollingPage";
import DraftSection from "./DraftSection";
import FixedLineCard from "./FixedLineCard";

const lastBegun = (liveText) => Math.max(0, ...Object.keys(liveText).filter((at) => liveText[at]));

const LiveSection = ({ episodeId, order, heading }) => (
    <DraftSection
        order={order}
        heading={heading}
        body={useJob(episodeId, ({ liveText }) => liveText[order])}
        isArriving={useJob(episodeId, ({ liveText }) => lastBegun(liveText) === order)}
    />
);

/** A script as it is written from top to bottom. The page stays where the host is reading. */
const LiveDraft = ({ episodeId }) => {
    const page = usePage();
    const request = useJob(episodeId, (job) => job.request);

    useEffect(() => page.toTop(), [page]);

    if (!request?.outline) return null;
    const sections = request.outline.sections.map(({ heading }, order) => ({ heading, order }));
    return withFixedLines(sections, request.background).map(({ fixed, ...section }) =>
        fixed ? (
            <FixedLineCard key={fixed} episodeId={episodeId} name={fixed} isReadOnly />
        ) : (
            <LiveSection key={section.order} episodeId={episodeId} {...section} />
        ),
    );
};

export default LiveDraft;
