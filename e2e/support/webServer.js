import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";
import { RELAY_URL_MARK } from "./webBuild.js";

const BUNDLES = "/_expo/static/js/web";

/**
 * Serves a web build as a single-page app on a free loopback port. `pointAt` gives its bundle a
 * relay's address, so one build serves any number of relays.
 *
 * @returns {Promise<{url: string, pointAt: (relayUrl: string) => void, close: () => Promise<void>}>}
 */
export const serveWeb = async (folder) => {
    const serveFile = sirv(folder, { single: true, dev: true });
    const bundles = new Map();

    const server = createServer((request, response) => {
        const bundle = bundles.get(request.url);
        if (!bundle) return serveFile(request, response);
        response.writeHead(200, { "content-type": "text/javascript; charset=utf-8" }).end(bundle);
    });
    await once(server.listen(0, "127.0.0.1"), "listening");

    return {
        url: `http://127.0.0.1:${server.address().port}`,
        pointAt: (relayUrl) => {
            for (const name of readdirSync(path.join(folder, BUNDLES))) {
                const code = readFileSync(path.join(folder, BUNDLES, name), "utf8");
                bundles.set(`${BUNDLES}/${name}`, code.replaceAll(RELAY_URL_MARK, relayUrl));
            }
        },
        close: async () => {
            server.close().closeAllConnections();
            await once(server, "close");
        },
    };
};
