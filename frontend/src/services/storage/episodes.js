import { GROUPS, RECORDS } from "../../rules/records";
import { removeAllAudio, removeEpisodeAudio } from "../audio/takeFiles";
import { keyOf, parseKey } from "./keys";
import { UNREADABLE } from "./recordFormat";
import { listRecords, readHeads, removeRecords } from "./records";
import { dropWrites, flushWrites, writeNow } from "./writeQueue";

// An episode exists exactly when its head does. The head is written last and removed first, so a
// kill at any point leaves either a whole episode or headless groups, which the next launch clears.

/** The groups go after the audio: while one is left, the next launch knows to finish the job. */
const clearRemains = async (episodeId) => {
    await removeEpisodeAudio(episodeId);
    const remains = (await listRecords()).filter((record) => record.episodeId === episodeId);
    await removeRecords(remains.map(({ key }) => key));
};

const leaveForNextLaunch = () => {};

/**
 * Reads the heads and the names of the keys, and no other record.
 *
 * @returns {Promise<{id: string, head: ?object, groups: string[]}[]>} `head` is null if unreadable.
 */
export const readLibrary = async () => {
    const kindsById = new Map();
    for (const { kind, episodeId, isPart } of await listRecords()) {
        if (episodeId)
            kindsById.set(episodeId, (kindsById.get(episodeId) ?? []).concat(isPart ? [] : kind));
    }
    const ids = [];
    for (const [id, kinds] of kindsById) {
        if (kinds.includes("episode")) ids.push(id);
        else await clearRemains(id).catch(leaveForNextLaunch);
    }
    const heads = await readHeads(ids);
    return ids.map((id, index) => ({
        id,
        head: heads[index] === UNREADABLE ? null : heads[index],
        groups: kindsById.get(id).filter((kind) => GROUPS.includes(kind)),
    }));
};

const dropEpisodeWrites = (episodeId) => dropWrites((key) => parseKey(key).episodeId === episodeId);

export const writeHead = (head) => writeNow(keyOf("episode", head.id), head);

/**
 * Stores a head with these groups, by kind. Resolves to whether the episode now exists. If not,
 * nothing of it is left queued.
 */
export const writeNewEpisode = async (head, groups) => {
    let isStored = true;
    for (const [group, data] of Object.entries(groups)) {
        if (data) isStored &&= await writeNow(keyOf(group, head.id), data);
    }
    isStored &&= await writeHead(head);
    if (!isStored) await dropEpisodeWrites(head.id);
    return isStored;
};

/** Rejects only if the episode is still whole. `onGone` runs as soon as it no longer exists. */
export const eraseEpisode = async (episodeId, onGone) => {
    await flushWrites();
    await removeRecords([keyOf("episode", episodeId)]);
    onGone();
    await dropEpisodeWrites(episodeId);
    // A save that was under way may have put the head back.
    await removeRecords([keyOf("episode", episodeId)])
        .then(() => clearRemains(episodeId))
        .catch(leaveForNextLaunch);
    flushWrites();
};

/** Removes every record but the purchase's, and all audio. */
export const eraseEverything = async () => {
    const isErased = ({ kind }) => !RECORDS[kind]?.outlivesErasing;
    await dropWrites((key) => isErased(parseKey(key)));
    const records = (await listRecords()).filter(isErased);
    const keysWhere = (test) => records.filter(test).map(({ key }) => key);
    await removeRecords(keysWhere(({ kind }) => !GROUPS.includes(kind)));
    await removeAllAudio();
    await removeRecords(keysWhere(({ kind }) => GROUPS.includes(kind)));
};
