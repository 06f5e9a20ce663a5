import { useSyncExternalStore } from "react";
import { watchChanges } from "../services/redraws";

/**
 * What `read` takes from the host's work. The component is drawn again only when that changes. It
 * can lag behind typing, so a change must start from the current data and not from this value.
 */
export const useWatched = (read) => useSyncExternalStore(watchChanges, read);
