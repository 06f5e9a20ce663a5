import { ensureInstalled } from "./launcher/dependencies.js";
import { runCommand } from "./launcher/command.js";
import { ROOT } from "./launcher/paths.js";

await runCommand(() => ensureInstalled(ROOT));
