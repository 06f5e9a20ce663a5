import { examine } from "./doctor/examine.js";
import { runCommand } from "./launcher/command.js";
import { LaunchError } from "./launcher/errors.js";
import { explainSettings } from "./launcher/model.js";
import { loadSettingsFile } from "./launcher/settings.js";

await runCommand(async () => {
    loadSettingsFile();
    if (!(await examine(process.env, console.log).catch(explainSettings)))
        throw new LaunchError(
            "Change what is named above in .env or on the server, and run this again.",
        );
    console.log("\nThe model is ready.");
    process.exit(0);
});
