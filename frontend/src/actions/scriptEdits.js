import { changeRecord } from "../context/useRecordsStore";
import { withNumberConfirmed } from "../rules/review";
import { changeSection, withTypedBody } from "../rules/script";
import { withoutRewrite } from "../rules/scriptVersions";
import { withRewriteTaken } from "../rules/verdict";

/** Makes an action, `(episodeId, ...values)`, of a rule, `(script, ...values) => script`. */
export const scriptAction =
    (rule) =>
    (episodeId, ...values) =>
        changeRecord(episodeId, "script", (script) => script && rule(script, ...values));

export const typeInSection = scriptAction(withTypedBody);
export const takeRewrite = scriptAction(withRewriteTaken);
export const declineRewrite = scriptAction(withoutRewrite);

export const typeInstruction = scriptAction((script, sectionId, instruction) =>
    changeSection(script, sectionId, (section) => ({ ...section, instruction })),
);

export const confirmNumber = scriptAction((script, sectionId, quote) =>
    changeSection(script, sectionId, (section) => withNumberConfirmed(section, quote)),
);
