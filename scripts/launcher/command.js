import { constants } from "node:os";
import { LaunchError } from "./errors.js";

/** npm passes a signal only to the shell that it ran us in, which ends without passing it on. */
const exitWithParent = () => {
    const { ppid } = process;
    setInterval(() => process.ppid !== ppid && process.exit(1), 500).unref();
};

/**
 * Runs a command's work. A signal becomes an ordinary exit, which ends supervised children too,
 * and a LaunchError is printed as its message alone.
 */
export const runCommand = async (work) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
        process.on(signal, () => process.exit(128 + constants.signals[signal]));
    }
    if (process.env.npm_lifecycle_event) exitWithParent();
    try {
        await work();
    } catch (error) {
        if (!(error instanceof LaunchError)) throw error;
        console.error(`\n${error.message}`);
        process.exit(1);
    }
};
