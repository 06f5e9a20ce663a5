import { formatCount } from "./formatting";

const fieldName = ([part, name, index, detail, point], { groups, background, outline, fields }) => {
    if (part === "title") return groups.episode;
    if (part === "background") {
        const label = fields.within(groups.background, background[name]?.label ?? name);
        // Only answers with text are sent, so their positions are not the ones that the host sees.
        return index === undefined || name === "answers" ? label : fields.item(label, index + 1);
    }
    if (part !== "outline") return groups.script;
    if (!name) return groups.outline;
    if (name !== "sections") return fields.within(groups.outline, outline[name] ?? name);
    if (index === undefined) return fields.within(groups.outline, outline.sections);
    if (detail === "heading") return fields.within(groups.outline, outline.heading(index + 1));
    return fields.within(
        groups.outline,
        point === undefined ? outline.points(index + 1) : outline.point(index + 1, point + 1),
    );
};

/** A sentence that names the field which keeps a request from being sent. */
export const describeProblem = ({ path, rule, limit }, strings) =>
    strings.problems[rule](fieldName(path, strings), formatCount(limit));

/** Why a call failed, in the host's language. */
export const describeFailure = (code, { causes }) =>
    Object.keys(causes).includes(code) ? causes[code] : causes.internal;
