import path from "node:path";
import { parseArgs } from "node:util";
import { addSettingsFile } from "../../backend/app/settingsFile.js";
import { LaunchError } from "./errors.js";
import { ROOT } from "./paths.js";

const FLAGS = { demo: { type: "boolean" }, phone: { type: "boolean" } };

/** Adds the repository's `.env` to the environment, where a value that is already set wins. */
export const loadSettingsFile = () => addSettingsFile(path.join(ROOT, ".env"));

const wholeNumber = (name, text, min, max) => {
    const value = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
    if (value >= min && value <= max) return value;
    throw new LaunchError(`${name} takes whole numbers from ${min} to ${max}, not "${text}".`);
};

const readFlags = (args) => {
    try {
        return parseArgs({ args, options: FLAGS }).values;
    } catch (error) {
        throw new LaunchError(`${error.message}. The options are --demo and --phone.`);
    }
};

/** The launcher's own options. The relay reads its settings and the model's itself. */
export const readOptions = (args, env) => {
    const { demo = false, phone = false } = readFlags(args);
    return {
        demo,
        phone,
        appPort: wholeNumber("APP_PORT", env.APP_PORT || "8081", 1, 65535),
        scores: (env.DEMO_SCORES || "3,8")
            .split(",")
            .map((score) => wholeNumber("DEMO_SCORES", score, 0, 10)),
    };
};
