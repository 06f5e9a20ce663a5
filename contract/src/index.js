export * from "./answers.js";
export * from "./calls.js";
export * from "./counting.js";
export * from "./limits.js";
export * from "./placeholders.js";
export * from "./schemas.js";
