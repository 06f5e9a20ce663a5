import { sourceOf } from "./takeFiles";
import { extensionOf } from "./takePaths";

export const copyAudioOut = async (fileUri, name) => {
    const source = await sourceOf(fileUri);
    if (source.size === 0) throw new Error("The take has no audio");
    const link = document.createElement("a");
    link.href = URL.createObjectURL(source);
    link.download = name + extensionOf(fileUri);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
    return true;
};
