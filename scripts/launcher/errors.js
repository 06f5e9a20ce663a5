/** A problem that the person at the terminal can fix, so it is printed without a stack. */
export class LaunchError extends Error {
    name = "LaunchError";
}

/** The embedded model could not be installed, fetched or loaded. */
export class ModelUnavailableError extends LaunchError {
    name = "ModelUnavailableError";
}
