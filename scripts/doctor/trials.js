import { CHARS_PER_MINUTE, countSpoken, LIMITS } from "@youliao/contract";
import { createAsker, createWriter } from "@youliao/relay";

const EPISODE = {
    title: "那碗滷肉飯",
    background: { experience: "照阿母的單子滷了23鍋，沒有一鍋對。", targetMinutes: 5 },
};

const CODE_WORDS = ["鳳梨酥", "紅綠燈", "獨木舟"];

/** As long as a host's notes can be, with a code word at the start, in the middle and at the end. */
const longNotes = () => {
    const line = (day) => `第${day}天，早上去市場買菜，下午在店裡備料，晚上把帳記完才回家。\n`;
    const days = Math.floor(LIMITS.notes / 2 / line(100).length);
    const diary = (from) => Array.from({ length: days }, (_, at) => line(from + at)).join("");
    const [first, middle, last] = CODE_WORDS.map((word) => `暗號是「${word}」。\n`);
    return first + diary(100) + middle + diary(100 + days) + last;
};

/** The model, and how fast its reply has come. */
const timed = (model) => {
    const start = performance.now();
    const seconds = () => (performance.now() - start) / 1000;
    let firstWords;
    let reply = "";
    return {
        times: () =>
            `first words after ${firstWords.toFixed(1)} s, done in ${seconds().toFixed(1)} s`,
        charsASecond: () => countSpoken(reply) / (seconds() - firstWords),
        async *stream(call) {
            for await (const part of model.stream(call)) {
                if (part.text) firstWords ??= seconds();
                reply += part.text ?? "";
                yield part;
            }
        },
    };
};

const tryOutline = async (model, config, signal) => {
    const clock = timed(model);
    await createWriter(clock, config).outline(EPISODE, { signal, emit() {} });
    const seconds = Math.round((10 * CHARS_PER_MINUTE) / clock.charsASecond());
    return {
        isOk: true,
        text: `${clock.times()}. At that pace a 10-minute script takes ${seconds} s.`,
    };
};

const tryLongPrompt = async (model, { timeoutMs }, signal) => {
    const clock = timed(model);
    const ask = createAsker(clock, { inTurn: (work) => work(), timeoutMs });
    const content = `${longNotes()}\n上面的筆記裡有三個暗號。只回答這三個暗號。`;
    const reply = await ask.text({ messages: [{ role: "user", content }], maxTokens: 200, signal });
    const missed = CODE_WORDS.filter((word) => !reply.includes(word)).length;
    if (missed === 0) return { isOk: true, text: `read whole, ${clock.times()}.` };
    return {
        isOk: false,
        text: `the model missed ${missed} of 3 words placed in it. Either its server cuts long prompts and needs a larger context, or the model is too weak (MODEL_NAME).`,
    };
};

/** Each returns `{isOk, text}`, or throws a RelayError. */
export const TRIALS = {
    "A small outline": tryOutline,
    "A prompt of 20,000 characters": tryLongPrompt,
};
