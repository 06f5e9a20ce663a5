import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import Notice from "../ui/Notice";
import DraftSection from "./DraftSection";

export const WrittenSections = ({ written }) =>
    written.map((section, index) => <DraftSection key={index} order={index} {...section} />);

/** The sections that were finished when the writing broke off. The next try goes on after them. */
const BrokenDraft = ({ episodeId }) => {
    const { script: text } = useStrings();
    const written = useRecord(episodeId, "partialScript")?.written ?? [];
    return (
        <>
            <Notice message={text.broken(written.length)} />
            <WrittenSections written={written} />
        </>
    );
};

export default BrokenDraft;
