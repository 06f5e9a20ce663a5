import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { brief, scriptOf, startRelay } from "./support/relay.js";

describe("show notes", () => {
    const job = { ...brief, script: scriptOf("我每天3:30醒來，寫在 blog.example.com 上。") };

    test("invented links, timestamps, placeholders and avoided words are left out", async (t) => {
        const reply = () =>
            "**这一集**聊賣出。也聊財富自由。\n\n- 00:45 躲在廁所\n- 3:30 醒來\n" +
            "文章在 blog.example.com。訂閱 https://pod.example.org/?a=1 吧。〔你的例子：連結〕";
        const { body } = await (await startRelay(t, { reply })).post("/shownotes", job);
        assert.equal(
            body.body,
            "這一集聊賣出。\n\n‧ 躲在廁所\n‧ 3:30 醒來\n文章在 blog.example.com。",
        );
    });

    test("notes of 4,000 characters are an error, not cut", async (t) => {
        const relay = await startRelay(t, { reply: () => "很長的筆記。".repeat(700) });
        assert.equal((await relay.post("/shownotes", job)).body.error.code, "model_wrong_shape");
    });
});
