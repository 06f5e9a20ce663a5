import { readFileSync } from "node:fs";
import { DEFAULT_MINUTES, isFilled } from "@youliao/contract";
import { jsonrepair } from "jsonrepair";
import Mustache from "mustache";

const template = (name) => readFileSync(new URL(`${name}.txt`, import.meta.url), "utf8");

export const minutesOf = ({ background }) => background?.targetMinutes ?? DEFAULT_MINUTES;

/** What the host gave, as brief.txt shows it to the plain prompt, the played host and the judges. */
export const briefOf = (episode) => ({
    ...episode.background,
    title: episode.title,
    mustCover: episode.background?.mustCover?.filter(isFilled),
    minutes: minutesOf(episode),
});

export const render = (name, view) =>
    Mustache.render(template(name), view, template, { escape: String });

/** One call straight to the model, past the relay. */
export const askModel = async (model, content, maxTokens) => {
    const messages = [{ role: "user", content }];
    const { signal } = new AbortController();
    let reply = "";
    for await (const { text } of model.stream({ messages, maxTokens, signal })) reply += text ?? "";
    return reply;
};

export const askForJson = async (model, content) => {
    const reply = await askModel(model, content, 2000);
    return JSON.parse(jsonrepair(reply.slice(reply.indexOf("{"), reply.lastIndexOf("}") + 1)));
};
