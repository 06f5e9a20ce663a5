import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/* The screen stays on while any tag asks for it. A browser may refuse, and work goes on without. */

export const stayAwake = (tag) => activateKeepAwakeAsync(tag).catch(() => {});

export const allowSleep = (tag) => deactivateKeepAwake(tag).catch(() => {});
