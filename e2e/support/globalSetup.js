import { buildWeb } from "./webBuild.js";

/** Every worker serves this one build, even if the sources change during the run. */
export default async () => {
    process.env.E2E_BUILD = await buildWeb();
};
