import { countSpoken } from "@youliao/contract";
import { memo } from "react";
import Card from "../ui/Card";
import LiveText from "./LiveText";
import SectionHeader from "./SectionHeader";

/** A section of a draft that is not whole yet, to read only. One not begun is just its heading. */
const DraftSection = ({ order, heading, body = "", isArriving = false }) => (
    <Card className="gap-3">
        <SectionHeader order={order} heading={heading} count={body ? countSpoken(body) : null} />
        {body || isArriving ? <LiveText text={body} isArriving={isArriving} /> : null}
    </Card>
);

export default memo(DraftSection);
