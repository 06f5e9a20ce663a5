import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { buildRelay, createStandIn, readConfig } from "../app/index.js";

export const OPENAPI_FILE = new URL("../../docs/openapi.json", import.meta.url);

/** The OpenAPI document of the relay's real routes, from the contract's schemas. */
export const describeApi = async () => {
    const openapi = { openapi: "3.1.0", info: { title: "Youliao relay", version: "1.0.0" } };
    const app = buildRelay({
        config: readConfig({}),
        writer: createStandIn(),
        plugins: [[swagger, { openapi, transform: jsonSchemaTransform }]],
    });
    await app.ready();
    return app.swagger();
};
