import { download } from "../pickedFiles.web";
import { sourceOf } from "./takeFiles";
import { extensionOf } from "./takePaths";

export const copyAudioOut = async (fileUri, name) => {
    const source = await sourceOf(fileUri);
    if (source.size === 0) throw new Error("The take has no audio");
    download(source, name + extensionOf(fileUri));
    return true;
};
