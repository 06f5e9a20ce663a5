export { readConfig, readModelConfig } from "./config.js";
export { RelayError, SettingsError } from "./errors.js";
export { buildRelay, serveRelay } from "./server.js";
export { createAsker } from "./services/model/ask.js";
export { createChatModel } from "./services/model/chatModel.js";
export { createStandIn } from "./services/standIn.js";
export { createWriter } from "./services/writer.js";
