import { outcomeOf, runDrafting } from "@youliao/contract";

export const isDone = ({ waiting, error }) => !waiting && !error;

/**
 * What every part runs on: a metered relay, and the prompt folder if there is one. Work is done one
 * piece at a time, and each ends with its result and tokens, or an `error`, or `waiting`.
 */
export const createTrial = ({ relay, folder, seed }) => {
    const problems = [];
    let place;

    const attempt = async (id, step, work) => {
        place = folder?.enter(id, step);
        const { seconds, ...result } = await relay.measure(work);
        if (place?.isWaiting) return { waiting: true };
        if (result.error) problems.push({ id, step: place?.step ?? step, error: result.error });
        return result;
    };

    /** The app's loop. Adds the `draft` and the `rewrite`, kept or not, if there was a rewrite. */
    const draft = (id, episode, from) =>
        attempt(id, "drafting", async () => {
            let latest;
            const call = async (...request) => {
                place = folder?.enter(id, latest.step);
                const reply = await relay.call(...request);
                // The relay may answer with what it has, and nothing may be built on that.
                if (place?.isWaiting) throw new Error("waiting");
                return reply;
            };
            const onChange = (state) => (latest = state);
            await runDrafting(episode, { call, from, onChange }).catch((error) => {
                if (!outcomeOf(latest.drafting)) throw error;
                if (!place?.isWaiting)
                    problems.push({ id, step: latest.step, error: error.message });
            });

            const { draft, check, rewritten, recheck } = latest.drafting;
            const rewrite = (section, at) => ({ ...section, body: rewritten[at] ?? section.body });
            return {
                ...outcomeOf(latest.drafting),
                scores: recheck ? [check.score, recheck.score] : [check.score],
                ...(recheck && { draft, rewrite: draft.map(rewrite) }),
            };
        });

    return { attempt, draft, call: relay.call, model: relay.model, seed, problems };
};
