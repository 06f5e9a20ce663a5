// Preloaded into Expo's CLI, whose server listens on every interface even with `--localhost`.
import { Server } from "node:net";
import { LOOPBACK } from "./network.js";

const { listen } = Server.prototype;

Server.prototype.listen = function (target, ...rest) {
    if (typeof target === "number") {
        return listen.call(
            this,
            target,
            LOOPBACK,
            ...rest.filter((arg) => arg instanceof Function),
        );
    }
    const isTcp = target?.port !== undefined;
    return listen.call(this, isTcp ? { ...target, host: LOOPBACK } : target, ...rest);
};
