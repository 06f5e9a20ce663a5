import { spawn } from "node:child_process";
import { once } from "node:events";
import { LaunchError } from "./errors.js";

/** Ends `child` when this process ends, so that nothing is left running. */
export const supervise = (child) => {
    const stop = () => child.kill();
    process.once("exit", stop);
    return child.once("exit", () => process.off("exit", stop));
};

/** Waits for `child`, whose output has gone to the terminal, and throws unless it succeeded. */
export const succeeded = async (child, name) => {
    const [code] = await once(child, "close");
    if (code !== 0) throw new LaunchError(`${name} failed; its output above says why.`);
};

/** Runs npm in `cwd`. Windows can start `npm.cmd` only through a shell, so npm's own file is preferred. */
export const runNpm = (args, cwd) => {
    const { npm_execpath: npmFile = "" } = process.env;
    const options = { cwd, stdio: ["ignore", "inherit", "inherit"] };
    const child = npmFile.endsWith("npm-cli.js")
        ? spawn(process.execPath, [npmFile, ...args], options)
        : spawn("npm", args, { ...options, shell: process.platform === "win32" });
    return succeeded(supervise(child), `npm ${args[0]}`);
};
