import { readConfig, serveRelay } from "@youliao/relay";
import { startAppServer } from "./appServer.js";
import { chooseMode } from "./mode.js";
import { explainSettings } from "./model.js";
import { chooseLanAddress, ensurePortFree, planAddresses } from "./network.js";
import { succeeded } from "./processes.js";

const announce = ({ appUrl, phoneUrl, relayUrl }, summary) => {
    const forPhone = [
        `On a phone, open ${phoneUrl} in a development build (see docs/phone.md),`,
        "or on Android in Expo Go for SDK 54, from expo.dev/go. The stores' Expo Go is too new.",
        "Anyone on this network can reach the app and the relay.",
    ];
    const lines = [
        `有料講稿 is running. Open ${appUrl}`,
        ...(phoneUrl
            ? forPhone
            : ["Only this machine can reach it. For a phone, use `npm run phone`."]),
        ...summary,
        `Relay: ${relayUrl}`,
        "Ctrl-C stops everything.",
    ];
    console.log(`\n${lines.map((line) => `  ${line}\n`).join("")}`);
};

const serve = async (options, env) => {
    const { appPort, phone } = options;
    const relayPort = readConfig(env).port;
    const lanAddress = phone ? chooseLanAddress(env.PHONE_ADDRESS) : undefined;
    const addresses = planAddresses({ appPort, relayPort, lanAddress });
    await ensurePortFree("APP_PORT", appPort, addresses.listenHost);
    await ensurePortFree("RELAY_PORT", relayPort, addresses.listenHost);

    const { config, writer, appEnv, summary } = await chooseMode(options, env);
    const allowedOrigins = [...addresses.appOrigins, ...config.allowedOrigins];
    // On loopback there is no other address to keep a share of the day for.
    const isAlone = !phone && !env.RELAY_ADDRESS_DAILY_LIMIT;
    const addressDailyLimit = isAlone ? config.dailyLimit : config.addressDailyLimit;
    await serveRelay({
        config: { ...config, host: addresses.listenHost, allowedOrigins, addressDailyLimit },
        writer,
    });

    const appServer = startAppServer({
        port: appPort,
        addresses,
        appEnv: { ...appEnv, EXPO_PUBLIC_RELAY_URL: addresses.relayUrl },
        onReady: () => announce(addresses, summary),
    });
    // In a terminal Expo reads the keys, so Ctrl-C reaches this process as Expo's exit.
    await succeeded(appServer, "The app's server");
    process.exit(0);
};

/** Runs the relay in this process and the app's server in a child, until either ends. */
export const launch = (options, env) => serve(options, env).catch(explainSettings);
