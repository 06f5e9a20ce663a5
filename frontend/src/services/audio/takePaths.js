import { IS_DEMO } from "../../constants/build";

/** The folder that holds every take, with one folder an episode inside it. */
export const AUDIO_ROOT = IS_DEMO ? "demo-takes" : "takes";

export const episodePath = (episodeId) => `${AUDIO_ROOT}/${episodeId}`;
