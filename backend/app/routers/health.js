import { healthReply } from "@youliao/contract";

export const healthRouter = async (app, { writer }) => {
    const schema = { operationId: "health", response: { 200: healthReply } };
    app.get("/health", { schema }, () => ({ status: "ok", standIn: writer.standIn }));
};
