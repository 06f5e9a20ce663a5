import { buildWeb } from "./webBuild.js";

/** Every worker serves these same builds, even if the sources change during the run. */
export default async () => {
    process.env.E2E_BUILD = await buildWeb();
    process.env.E2E_RELEASE_BUILD = await buildWeb({ EXPO_PUBLIC_TEST_BUILD: undefined });
};
