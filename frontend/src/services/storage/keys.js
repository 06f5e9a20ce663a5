import { IS_DEMO } from "../../constants/build";

const PREFIX = IS_DEMO ? "youliao-demo/" : "youliao/";

/** `youliao/script/<id>` for a record of an episode, `youliao/settings` for one of the app. */
export const keyOf = (kind, episodeId) => PREFIX + (episodeId ? `${kind}/${episodeId}` : kind);

/** The reverse of `keyOf`, or null for a key that is not this build's. See rows.js for parts. */
export const parseKey = (key) => {
    if (!key.startsWith(PREFIX)) return null;
    const [name, part] = key.slice(PREFIX.length).split("#");
    const [kind, episodeId] = name.split("/");
    return { key, kind, episodeId, isPart: Boolean(part) };
};
