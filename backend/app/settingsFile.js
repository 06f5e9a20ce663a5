// The launcher imports this before anything is installed: Node's own modules only.
import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";

/** Adds a `.env` file, if it exists, to `env`, where a value that is already set wins. */
export const addSettingsFile = (file, env = process.env) => {
    if (!existsSync(file)) return;
    // Node 20 loses the setting that follows a line of spaces or an indented comment.
    const lines = readFileSync(file, "utf8")
        .split("\n")
        .map((line) => line.trim());
    for (const [name, value] of Object.entries(parseEnv(lines.join("\n")))) env[name] ??= value;
};
