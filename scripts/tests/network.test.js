import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { test } from "node:test";
import { chooseLanAddress, ensurePortFree, planAddresses } from "../launcher/network.js";
import { serverAnswering } from "./support.js";

const v4 = (address, internal = false) => [{ family: "IPv4", address, internal }];
const UNREACHABLE = {
    lo: v4("127.0.0.1", true),
    docker0: v4("172.17.0.1"),
    "vEthernet (WSL)": v4("192.168.80.1"),
    utun3: v4("10.8.0.2"),
    en5: [{ family: "IPv6", address: "fe80::1", internal: false }, ...v4("203.0.113.7")],
};

test("the phone gets the Wi-Fi address, not a container's, a VPN's or a public one", () => {
    const interfaces = { ...UNREACHABLE, eth0: v4("10.1.2.3"), en0: v4("192.168.1.20") };
    assert.equal(chooseLanAddress(undefined, interfaces), "192.168.1.20");
    assert.equal(chooseLanAddress("", { ...UNREACHABLE, en0: v4("172.20.10.2") }), "172.20.10.2");
});

test("with no local network, the message lists the addresses to choose from", () => {
    assert.throws(() => chooseLanAddress(undefined, UNREACHABLE), /PHONE_ADDRESS.*10\.8\.0\.2/);
});

test("PHONE_ADDRESS picks any address of this machine, and no other", () => {
    assert.equal(chooseLanAddress("10.8.0.2", UNREACHABLE), "10.8.0.2");
    assert.throws(() => chooseLanAddress("10.8.0.3", UNREACHABLE), /not an address/);
});

test("both servers stay on loopback unless a phone is to reach them", () => {
    const ports = { appPort: 8081, relayPort: 8787 };
    const local = planAddresses(ports);
    assert.equal(local.listenHost, "127.0.0.1");
    assert.equal(local.relayUrl, "http://127.0.0.1:8787");
    assert.deepEqual(local.appOrigins, [local.appUrl, "http://127.0.0.1:8081"]);

    const open = planAddresses({ ...ports, lanAddress: "192.168.1.20" });
    assert.equal(open.listenHost, "0.0.0.0");
    assert.equal(open.relayUrl, "http://192.168.1.20:8787");
    assert.equal(open.phoneUrl, "exp://192.168.1.20:8081");
    assert.equal(open.appOrigins.at(-1), "http://192.168.1.20:8081");
});

test("the relay needs a fixed port of its own", () => {
    for (const relayPort of [0, 8081]) {
        assert.throws(() => planAddresses({ appPort: 8081, relayPort }), /RELAY_PORT/);
    }
});

test("a taken port is refused with the setting to change, and accepted once free", async (t) => {
    const { server, port } = await serverAnswering(t, 200);
    await assert.rejects(ensurePortFree("APP_PORT", port, "127.0.0.1"), /is taken.*APP_PORT/);
    await once(server.close(), "close");
    await assert.doesNotReject(ensurePortFree("APP_PORT", port, "127.0.0.1"));
});

test("the preload keeps a server that names no host on loopback", () => {
    const preload = new URL("../launcher/loopbackOnly.js", import.meta.url).href;
    for (const target of ["0, undefined", "0", "{ port: 0 }"]) {
        const program = `const server = require("node:http").createServer();
            server.listen(${target}, () => { console.log(server.address().address); server.close(); });`;
        const output = execFileSync(process.execPath, ["--import", preload, "--eval", program]);
        assert.equal(String(output).trim(), "127.0.0.1");
    }
});
