import { setTimeout as sleep } from "node:timers/promises";
import { expoEnvironment, spawnExpo } from "./expo.js";
import { LOOPBACK } from "./network.js";

const LOOPBACK_ONLY = ["--import", new URL("./loopbackOnly.js", import.meta.url).href];

const answers = (port) =>
    fetch(`http://${LOOPBACK}:${port}/status`).then(
        ({ ok }) => ok,
        () => false,
    );

/**
 * Starts Expo's development server, which serves the web build and Expo Go from one port.
 * `onReady` is called once it answers.
 *
 * @returns {import("node:child_process").ChildProcess}
 */
export const startAppServer = ({ port, addresses, appEnv, onReady }) => {
    const child = spawnExpo(["start", "--port", String(port)], {
        // Given no host name, Expo looks for one by probing the network.
        env: { ...expoEnvironment(appEnv), REACT_NATIVE_PACKAGER_HOSTNAME: addresses.publicHost },
        stdio: "inherit",
        nodeFlags: addresses.listenHost === LOOPBACK ? LOOPBACK_ONLY : [],
    });
    const announce = async () => {
        while (!(await answers(port))) await sleep(250, null, { ref: false });
        onReady();
    };
    announce();
    return child;
};
