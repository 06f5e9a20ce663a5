const fs = require("node:fs/promises");
const path = require("node:path");
const {
    AndroidConfig,
    withAndroidManifest,
    withAppDelegate,
    withDangerousMod,
} = require("expo/config-plugins");

const RULES_NAME = "keep_on_device";
const EXCLUDES = ["root", "file", "database", "sharedpref", "external"]
    .map((domain) => `        <exclude domain="${domain}" path="." />`)
    .join("\n");
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
${EXCLUDES}
    </cloud-backup>
    <device-transfer>
${EXCLUDES}
    </device-transfer>
</data-extraction-rules>
`;

const LAUNCH = /(didFinishLaunchingWithOptions launchOptions:[^{]*\{\n)/;
const EXCLUDE_DOCUMENTS = `    // Recordings stay on the phone: keep the document folder out of iCloud and computer backups.
    for var folder in FileManager.default.urls(for: .documentDirectory, in: .userDomainMask) {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder.setResourceValues(values)
    }

`;

/** From Android 12, `allowBackup` no longer covers transfers to another device. */
const withExtractionRules = (config) =>
    withDangerousMod(
        withAndroidManifest(config, (mod) => {
            const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
            application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
            return mod;
        }),
        [
            "android",
            async (mod) => {
                const folder = path.join(
                    mod.modRequest.platformProjectRoot,
                    "app/src/main/res/xml",
                );
                await fs.mkdir(folder, { recursive: true });
                await fs.writeFile(path.join(folder, `${RULES_NAME}.xml`), RULES);
                return mod;
            },
        ],
    );

const withExcludedDocuments = (config) =>
    withAppDelegate(config, (mod) => {
        const { contents } = mod.modResults;
        if (contents.includes(EXCLUDE_DOCUMENTS)) return mod;
        if (!LAUNCH.test(contents)) {
            throw new Error("AppDelegate has no launch method in which to turn backups off.");
        }
        mod.modResults.contents = contents.replace(LAUNCH, `$1${EXCLUDE_DOCUMENTS}`);
        return mod;
    });

/** Keeps recordings and text out of the backups that each system makes by default. */
module.exports = (config) => withExcludedDocuments(withExtractionRules(config));
