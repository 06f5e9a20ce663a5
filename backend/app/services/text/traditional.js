import { cnToTw } from "./dictionaries.js";
import { createHostSpelling } from "./hostSpelling.js";
import { splitSentences } from "./sentences.js";
import { isMostlySimplified, markSimplified, simplify } from "./simplified.js";
import { convertByWord } from "./words.js";

/**
 * Traditional has these characters too, so only their word shows that one is Simplified: 家里, 面包,
 * 制造. Left out are the places where one begins a name or belongs to another word: 后豐, 于奶奶.
 */
const SHARED =
    /(?<![了到在去])后(?![里豐])|(?<!后)里|于(?!先生|小姐|太太|老師|奶奶|爺爺|阿姨)|(?<!裡)面|干(?=嘛)|[准制]/g;

/** Taiwan writes 台, 布 and 了 as they are. The others, when in no phrase, are likelier to be surnames. */
const ALWAYS_KEPT = "台布了";
const KEPT_ALONE = "范余游郁";

/** Spares the segmenter most correct text: no neighbour changes the 面 of 方面 or the 制 of 制度. */
const mayChange = (sentence, at) =>
    [at - 1, at].some((start) => {
        const pair = Array.from(sentence.substring(start, start + 2), simplify).join("");
        return !cnToTw(pair).includes(sentence[at]);
    });

/** Whether a shared character reads as Simplified here: 以后 and 三年后 do, 影后來了 does not. */
const readsAsSimplified = (letters, index) => {
    const [previous, { char, key, before, after, phrase, isListed }, next] = [-1, 0, 1].map(
        (offset) => letters[index + offset] ?? { key: "" },
    );
    const isKeptByNeighbour = () =>
        [previous.key + key, key + next.key].some((pair) => cnToTw(pair).includes(char));
    if (cnToTw(char) !== char && isKeptByNeighbour()) return false;
    return before + after > 0 ? isListed : char === "后" && (previous.before > 0 || phrase !== key);
};

const convertSentence = (sentence, hostSpelling) => {
    const marks = markSimplified(sentence);
    const masked = sentence.replace(SHARED, (char, at) => (mayChange(sentence, at) ? "\0" : char));
    if (masked === sentence && !marks.includes(true)) return sentence;

    const [chars, shared] = [Array.from(sentence), Array.from(masked, (char) => char === "\0")];
    const letters = convertByWord(chars);
    const isAllSimplified = isMostlySimplified(chars);

    const choose = ({ char, key, standard, before, after, phrase }, index) => {
        if (standard === char || ALWAYS_KEPT.includes(char)) return char;
        const isShown = shared[index] && (char === "干" || readsAsSimplified(letters, index));
        // The host's own 然后 is a slip, but any word that ends in 里 could be their village.
        if (isShown && before + after > 0 && char !== "里") return standard;

        const hasMarkedPartner = (at) => marks[at] && letters[at].phrase === phrase;
        const goesWithOthers = isAllSimplified
            ? phrase !== char || !KEPT_ALONE.includes(char)
            : [index - 1, index + 1].some(hasMarkedPartner);
        if (!marks[index] && !isShown && !(char === key && goesWithOthers)) return char;

        // A name may be cut anywhere, but the host's 范姊 says nothing about 示范姊姊.
        const isLoose = before + after === 0 || marks[index];
        return (
            ((isLoose || after > 0) && hostSpelling(chars, index)?.[0]) ||
            ((isLoose || before > 0) && hostSpelling(chars, index - 1)?.[1]) ||
            standard
        );
    };
    return letters.map(choose).join("");
};

/**
 * Makes a function that converts Simplified text and leaves correct text alone. OpenCC damages
 * Traditional input (里長 becomes 裡長), so outside a Simplified sentence only the words that show
 * themselves to be Simplified change. Names and quotations stay as the host typed them.
 */
export const createConverter = (hostText = "") => {
    const hostSpelling = createHostSpelling(hostText);
    return (text) =>
        splitSentences(text)
            .map((sentence) => convertSentence(sentence, hostSpelling))
            .join("");
};
