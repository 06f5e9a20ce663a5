import { find as findLinks } from "linkifyjs";

const ADDRESS = /@?\w(?:[\w.@%+~/?=&#-]*\w)?/g;

/** Whatever could be an address, however it was typed. Chinese has no spaces to end one. */
const addressesIn = (text) =>
    text
        .normalize("NFKC")
        .toLowerCase()
        .replace(/https?:\/\/(?:www\.)?|\bwww\./g, " ")
        .match(ADDRESS) ?? [];

const isAddress = (word) => /^@[a-z_]/.test(word) || findLinks(word).length > 0;

const BRACKETED = ["[]", "{}", "()", "<>", "（）", "【】", "＜＞", "［］"].map(
    ([open, close]) => new RegExp(`\\${open}[^\\${open}\\${close}]*\\${close}`, "g"),
);
const PLACEHOLDER = /〔[^〕]*〕?|[^\p{L}\s，。]你的例子[^，。]*/u;
/** In brackets that real asides and labels also use, a gap is known by what it asks for. */
const ASKS_FOR_SOMETHING =
    /^.\s*(?:[你您]的[^是也，]*.$|請?(?:在此|於此|此處)?(?:填[入上寫]|插入|補上|放上)|your |insert )|(?:連結|網址|帳號|信箱|名稱|姓名|待補|link|url)\s*.$/i;

/**
 * Makes a function that says, to the host, why code can tell that a line must not be published:
 * it has an address that is not in the source, or a gap that was never filled.
 *
 * @returns {(line: string) => string | undefined}
 */
export const createPublishCheck = (source) => {
    let given;
    const isGiven = (address) => {
        given ??= new Set(addressesIn(source));
        return given.has(address) || given.has(address.replace(/^@/, ""));
    };
    const isGap = (text) =>
        (/^[[{]/.test(text) || ASKS_FOR_SOMETHING.test(text)) && !source.includes(text);

    return (line) => {
        const address = addressesIn(line).find((word) => isAddress(word) && !isGiven(word));
        if (address) return `你的素材和講稿裡沒有這個連結或帳號：${address}`;
        const bracketed = BRACKETED.flatMap((pair) => line.match(pair) ?? []);
        const gap = line.match(PLACEHOLDER)?.[0] ?? bracketed.find(isGap);
        return gap && `還有沒填的空格：${gap}`;
    };
};
