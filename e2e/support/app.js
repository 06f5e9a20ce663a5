import { startRelay } from "./relay.js";
import { buildWeb } from "./webBuild.js";
import { serveWeb } from "./webServer.js";

/**
 * The web build and a relay of its own, each on a free loopback port.
 *
 * @param {{build?: string, standIn?: object, writer?: object}} [options] `build` is a folder from
 *   `buildWeb`; the rest is for `startRelay`.
 */
export const startApp = async ({ build, ...relayOptions } = {}) => {
    const web = await serveWeb(build ?? (await buildWeb()));
    const relay = await startRelay({ origin: web.url, ...relayOptions });
    web.pointAt(relay.url);
    return { url: web.url, relay, close: () => Promise.all([web.close(), relay.close()]) };
};
