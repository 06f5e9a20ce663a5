import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { LaunchError } from "./errors.js";

export const LOOPBACK = "127.0.0.1";

/** Most likely first: home routers, then offices, then the range that containers also use. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];
const VIRTUAL_ADAPTER = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tap|wg)|virtual|vmware/i;

/** This machine's address as a phone on the same Wi-Fi sees it, found without sending anything. */
export const chooseLanAddress = (chosen, interfaces = networkInterfaces()) => {
    const adapters = Object.entries(interfaces).flatMap(([name, entries]) =>
        entries
            .filter(({ family, internal }) => family === "IPv4" && !internal)
            .map(({ address }) => ({ name, address })),
    );
    const real = adapters.filter(({ name }) => !VIRTUAL_ADAPTER.test(name));
    const [found] = chosen
        ? adapters.filter(({ address }) => address === chosen)
        : PRIVATE_RANGES.flatMap((range) => real.filter(({ address }) => range.test(address)));
    if (found) return found.address;

    const problem = chosen
        ? `PHONE_ADDRESS ${chosen} is not an address of this machine.`
        : "No local network was found. Join the phone's Wi-Fi, or set PHONE_ADDRESS.";
    const list = adapters.map(({ name, address }) => `${address} (${name})`).join(", ");
    throw new LaunchError(`${problem} This machine has: ${list || "no address"}.`);
};

/** Where the two servers listen, and the addresses that reach them. */
export const planAddresses = ({ appPort, relayPort, lanAddress }) => {
    if (relayPort === appPort || relayPort === 0) {
        throw new LaunchError("RELAY_PORT must be a fixed port other than APP_PORT.");
    }
    const publicHost = lanAddress ?? LOOPBACK;
    const appHosts = new Set(["localhost", LOOPBACK, publicHost]);
    return {
        listenHost: lanAddress ? "0.0.0.0" : LOOPBACK,
        publicHost,
        relayUrl: `http://${publicHost}:${relayPort}`,
        appUrl: `http://localhost:${appPort}`,
        appOrigins: [...appHosts].map((host) => `http://${host}:${appPort}`),
        phoneUrl: lanAddress && `exp://${lanAddress}:${appPort}`,
    };
};

const bindError = async (port, host) => {
    const server = createServer();
    try {
        await once(server.listen(port, host), "listening");
        await once(server.close(), "close");
    } catch (error) {
        return error.code;
    }
};

/** Checks IPv6 loopback too, since a browser tries it first for `localhost`. */
export const ensurePortFree = async (setting, port, host) => {
    const errors = [await bindError(port, host), await bindError(port, "::1")];
    if (errors.includes("EADDRINUSE")) {
        throw new LaunchError(
            `Port ${port} is taken. Stop what uses it, or set ${setting} in .env.`,
        );
    }
    if (errors[0]) {
        throw new LaunchError(
            `Port ${port} can't be opened (${errors[0]}). Set ${setting} in .env.`,
        );
    }
};
