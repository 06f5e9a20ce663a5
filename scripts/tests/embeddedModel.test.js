import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { createEmbeddedModel } from "../embedded/embeddedModel.js";

/** node-llama-cpp's part, with one token a character. It answers by repeating the user's text. */
const fakeEngine = ({ contextSize = 4096, onRead = () => {} } = {}) => {
    const seen = { read: 0, written: "", grammars: [] };
    let held = [];
    const sequence = {
        get nextTokenIndex() {
            return held.length;
        },
        async adaptStateToTokens(tokens) {
            const differs = held.findIndex((token, index) => token !== tokens[index]);
            if (differs >= 0) held = held.slice(0, differs);
        },
        async evaluateWithoutGeneratingNewTokens(tokens) {
            held.push(...tokens);
            seen.read += tokens.length;
            onRead();
            await nextTurn();
        },
    };
    const generateContextState = ({ chatHistory }) => ({
        contextText: { tokenize: () => chatHistory.flatMap(({ text = "" }) => [...text]) },
    });
    const generateResponse = async ([, user], { grammar, maxTokens, onTextChunk, signal }) => {
        seen.grammars.push(grammar);
        for (const token of user.text.slice(0, maxTokens)) {
            await nextTurn();
            signal.throwIfAborted();
            seen.written += token;
            onTextChunk(token);
        }
        return {
            metadata: { stopReason: user.text.length > maxTokens ? "maxTokens" : "eogToken" },
        };
    };
    const chat = {
        sequence,
        generateResponse,
        model: {},
        context: { contextSize },
        chatWrapper: { generateContextState },
    };
    return { seen, model: createEmbeddedModel({ chat, grammarFor: async (json) => ({ json }) }) };
};

const call = (text, { system = "規則", ...options } = {}) => ({
    messages: [
        { role: "system", content: system },
        { role: "user", content: text },
    ],
    maxTokens: 1000,
    ...options,
});

const collect = async (stream) => {
    const chunks = [];
    for await (const chunk of stream) chunks.push(chunk);
    return chunks;
};

test("the embedded model streams text, under a grammar only when given a schema", async () => {
    const { model, seen } = fakeEngine();
    const chunks = await collect(model.stream(call("你好")));
    const afterPrompt = { text: "" };
    assert.deepEqual(chunks, [
        afterPrompt,
        { text: "你" },
        { text: "好" },
        { finishReason: "stop" },
    ]);

    await collect(model.stream(call("好", { schema: { name: "a", schema: { type: "string" } } })));
    assert.deepEqual(seen.grammars, [undefined, { json: { type: "string" } }]);
});

test("a reply cut by its token limit or by the context ends with `length`", async () => {
    const { model } = fakeEngine({ contextSize: 100 });
    for (const request of [call("你好", { maxTokens: 1 }), call("字".repeat(60))]) {
        assert.deepEqual((await collect(model.stream(request))).at(-1), { finishReason: "length" });
    }
});

test("a prompt longer than the context is refused, not cut", async () => {
    const { model, seen } = fakeEngine({ contextSize: 100 });
    await assert.rejects(collect(model.stream(call("字".repeat(100)))), { code: "too_large" });
    assert.equal(seen.read, 0);
});

test("calls made together take turns, and their shared prefix is read once", async () => {
    const { model, seen } = fakeEngine();
    const system = "背".repeat(1000);
    await Promise.all(
        ["一二", "三四"].map((text) => collect(model.stream(call(text, { system })))),
    );
    assert.equal(seen.written, "一二三四");
    assert.equal(seen.read, 1002);
});

test("cancel stops the reading of a long prompt and the calls in line, but no others", async () => {
    const cancel = new AbortController();
    const { model, seen } = fakeEngine({ onRead: () => cancel.abort() });
    const cancelled = [1, 2].map(() =>
        collect(model.stream(call("字".repeat(3000), { signal: cancel.signal }))),
    );
    const other = collect(model.stream(call("好")));

    await Promise.all(cancelled.map((reply) => assert.rejects(reply, { name: "AbortError" })));
    assert.deepEqual(await other, [{ text: "好" }, { finishReason: "stop" }]);
    assert.ok(seen.read < 200, `read ${seen.read} tokens`);
});

test("a reader that stops early frees the model", async () => {
    const { model, seen } = fakeEngine();
    const stream = model.stream(call("字".repeat(500)));
    while (!(await stream.next()).value.text);
    await stream.return();
    await collect(model.stream(call("好")));
    assert.match(seen.written, /^字{1,3}好$/);
});
