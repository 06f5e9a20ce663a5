import { runCommand } from "./launcher/command.js";
import { ensureInstalled } from "./launcher/dependencies.js";
import { ROOT } from "./launcher/paths.js";
import { loadSettingsFile, readOptions } from "./launcher/settings.js";

await runCommand(async () => {
    loadSettingsFile();
    const options = readOptions(process.argv.slice(2), process.env);
    await ensureInstalled(ROOT);
    const { launch } = await import("./launcher/launch.js");
    await launch(options, process.env);
});
