// An outline, a script or show notes carries one other version of itself in `previous`.

const alone = ({ previous, hasNewerVersion, ...version }) => version;

/**
 * Puts a freshly generated version in place, keeping the current one to restore. If the host typed
 * while it was being generated, their text stays and the fresh version waits behind it.
 */
export const supersede = (current, fresh, hostHasTyped) => {
    if (!current) return fresh;
    return hostHasTyped
        ? { ...current, previous: alone(fresh), hasNewerVersion: true }
        : { ...alone(fresh), previous: alone(current) };
};

/** Changes the two versions over, so that restoring can itself be undone. */
export const swapVersions = (current) =>
    current.previous ? { ...current.previous, previous: alone(current) } : current;
