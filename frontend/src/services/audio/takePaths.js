import { IS_DEMO } from "../../constants/build";

/** The folder that holds every take, with one folder an episode inside it. */
export const AUDIO_ROOT = IS_DEMO ? "demo-takes" : "takes";

/** What the journal is called in storage. */
export const JOURNAL = "notes";

export const STREAM_EXTENSION = ".aac";

export const episodePath = (episodeId) => `${AUDIO_ROOT}/${episodeId}`;

export const takePath = (episodeId, id, extension) => `${episodePath(episodeId)}/${id}${extension}`;

export const takeIdOf = (fileUri) => fileUri.replace(/^.*\/|\.\w+$/g, "");

export const extensionOf = (fileUri) => fileUri.slice(fileUri.lastIndexOf("."));

export const withExtension = (fileUri, extension) => fileUri.replace(/\.\w+$/, extension);
