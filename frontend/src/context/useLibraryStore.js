import { create } from "zustand";
import { stageOf } from "../rules/records";
import { readLibrary } from "../services/storage/episodes";
import { keyOf } from "../services/storage/keys";
import { queueWrite } from "../services/storage/writeQueue";

/**
 * `episodes` holds each episode's head, newest edit first: `{id, title, createdAt, updatedAt,
 * stage}`, with `groups` naming the record groups that it has, and `isUnreadable` if the stored
 * head is damaged.
 */
export const useLibraryStore = create(() => ({ episodes: [] }));

export const selectEpisode = (id) => (state) => state.episodes.find((item) => item.id === id);
export const getEpisode = (id) => selectEpisode(id)(useLibraryStore.getState());

const withGroups = (head, groups) => ({ ...head, groups, stage: stageOf(groups) });

const newestFirst = (episodes) =>
    episodes.sort((a, b) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt));

export const loadLibrary = async () => {
    const episodes = (await readLibrary()).map(({ id, head, groups }) =>
        withGroups(head ?? { id, title: "", updatedAt: "", isUnreadable: true }, groups),
    );
    useLibraryStore.setState({ episodes: newestFirst(episodes) });
};

const without = (id) => useLibraryStore.getState().episodes.filter((item) => item.id !== id);

export const listEpisode = (head, groups) =>
    useLibraryStore.setState({ episodes: [withGroups(head, groups), ...without(head.id)] });

/** Lists an episode at the place that its edit time gives it. */
export const relistEpisode = (head, groups) =>
    useLibraryStore.setState({
        episodes: newestFirst([withGroups(head, groups), ...without(head.id)]),
    });

export const unlistEpisode = (id) => useLibraryStore.setState({ episodes: without(id) });

const minuteOf = (iso) => iso.slice(0, 16);

/**
 * Marks one of an episode's records as edited now and applies `changes` to its head. Edit times go
 * by the minute, so a keystroke usually changes nothing here and the Library is not drawn again.
 */
export const touchEpisode = (id, changes = {}, kind = "episode") => {
    const episode = getEpisode(id);
    if (!episode) return;
    const updatedAt = new Date().toISOString();
    const isCurrent =
        useLibraryStore.getState().episodes[0] === episode &&
        minuteOf(episode.editedAt?.[kind] ?? "") === minuteOf(updatedAt) &&
        Object.entries(changes).every(([name, value]) => episode[name] === value);
    if (isCurrent) return;

    const editedAt = { ...episode.editedAt, [kind]: updatedAt };
    const { groups, isUnreadable, ...head } = { ...episode, ...changes, updatedAt, editedAt };
    listEpisode({ ...head, isUnreadable }, groups);
    if (!isUnreadable) queueWrite(keyOf("episode", id), { ...head, stage: stageOf(groups) });
};
