import { CALL_TIMEOUT_MS } from "@youliao/contract";

export const IS_DEMO = process.env.EXPO_PUBLIC_DEMO === "1";

/** A release accepts only an HTTPS relay and makes no test purchases. */
export const IS_RELEASE = !__DEV__ && !IS_DEMO && process.env.EXPO_PUBLIC_TEST_BUILD !== "1";

export const RELAY_URL = process.env.EXPO_PUBLIC_RELAY_URL?.trim() ?? "";

const timeout = Number(process.env.EXPO_PUBLIC_RELAY_TIMEOUT_MS);
export const RELAY_TIMEOUT_MS = timeout > 0 ? timeout : CALL_TIMEOUT_MS;
