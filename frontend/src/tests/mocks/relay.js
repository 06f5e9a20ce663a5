import { NDJSON } from "@youliao/contract";

export const GENERIC = "這件事很重要。";
const QUESTION = "那天你人在哪裡？";

export const draftBody = (heading) => `先聊${heading}。${GENERIC}`;
export const rewrittenBody = (heading) => `改寫過的${heading}。`;

const passageIn = ({ sections }) => ({
    sectionIndex: 1,
    quote: sections[1].body.includes(GENERIC) ? GENERIC : sections[1].body,
    reason: "任何人都能這樣講。",
    question: QUESTION,
});

const REPLIES = {
    "/health": () => ({ status: "ok", standIn: relay.isStandIn }),
    "/outline": ({ mode = "depth" }) => ({
        mode,
        modeReason: `選${mode}的理由。`,
        forWhom: "新手投資人",
        takeaway: "算出預備金",
        claim: "先留錢再投資",
        sections: ["起因", "轉折", "做法"].map((heading) => ({ heading, points: ["一個要點"] })),
    }),
    "/script": ({ outline, script, feedback, written = [] }) => ({
        sections: (script ?? outline).sections.map(({ heading }, index) => ({
            heading,
            body: written[index]?.body ?? (feedback ? rewrittenBody : draftBody)(heading),
        })),
    }),
    "/script/section": ({ script, index }) => ({
        heading: script.sections[index].heading,
        body: "重寫的這一段，花了四十五天。",
        notes: [{ kind: "unsourced-number", sectionIndex: index, quote: "四十五天" }],
    }),
    "/bland": ({ script }) => {
        const score = relay.scores.shift() ?? 8;
        return { score, passages: score < 6 ? [passageIn(script)] : [], notes: [] };
    },
    "/shownotes": ({ title }) => ({ body: `「${title}」的節目筆記` }),
};

/** One request, as axios sees it (an XMLHttpRequest) and as a test answers it. */
class Exchange {
    headers = {};
    responseText = "";
    status = 0;
    onloadend = null;
    isAborted = false;

    open(_method, url) {
        this.url = url;
        this.path = new URL(url).pathname;
    }
    setRequestHeader(name, value) {
        this.headers[name] = value;
    }
    addEventListener(_progress, listener) {
        this.onProgress = listener;
    }
    removeEventListener() {}
    getAllResponseHeaders() {
        return `content-type: ${this.contentType}\r\nretry-after: ${this.retryAfter ?? ""}`;
    }
    abort() {
        this.isAborted = true;
    }
    send(body) {
        this.body = body && JSON.parse(body);
        relay.exchanges.push(this);
        const respond = relay.plans[this.path]?.shift() ?? ((exchange) => exchange.answer());
        Promise.resolve(this).then(respond);
    }

    line(value) {
        this.contentType = NDJSON;
        this.responseText += `${JSON.stringify(value)}\n`;
        this.onProgress({ loaded: this.responseText.length, target: this });
    }
    /** Streams a section of a script, to its end. */
    section(index, text) {
        this.line({ type: "text", index, text });
        this.line({ type: "whole", index });
    }
    end(status = 200) {
        this.status = status;
        this.onloadend?.();
    }
    json(value, status) {
        this.contentType = "application/json";
        this.responseText = JSON.stringify(value);
        this.end(status);
    }
    refuse(status, code) {
        this.json({ error: { code, message: "In the relay's English" } }, status);
    }
    drop() {
        this.onerror({ message: "Network request failed" });
    }
    /** The canned reply, or `result`, streamed if the app asked for that. */
    answer(result = REPLIES[this.path](this.body)) {
        if (this.headers.Accept !== NDJSON) return this.json(result);
        this.line({ type: "done", result });
        this.end();
    }
}

/** A relay behind the app's real HTTP client. It answers at once unless a test plans otherwise. */
export const relay = {
    reset() {
        Object.assign(relay, { exchanges: [], plans: {}, scores: [], isStandIn: false });
    },
    /** How the next requests to `path` are answered, each by a function of its Exchange. */
    plan(path, ...responders) {
        relay.plans[path] = [...(relay.plans[path] ?? []), ...responders];
    },
    /** Leaves a request to `path` unanswered, after answering `skipped` of them. */
    hold(path, skipped = 0) {
        relay.plan(path, ...Array(skipped).fill(undefined), () => {});
    },
    to: (path) => relay.exchanges.filter((exchange) => exchange.path === path),
    last: (path) => relay.to(path).at(-1),
};

globalThis.XMLHttpRequest = Exchange;
