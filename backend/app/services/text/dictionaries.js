import { Trie } from "opencc-js/core";
import STCharacters from "opencc-js/dict/STCharacters";
import TSCharacters from "opencc-js/dict/TSCharacters";
import TWVariants from "opencc-js/dict/TWVariants";
import fromCn from "opencc-js/from/cn";
import toTw from "opencc-js/to/tw";

const [phrases, variants] = [fromCn, toTw].map(([dictionaries]) => {
    const trie = new Trie();
    trie.loadDictGroup(dictionaries);
    return trie;
});

export const cnToTw = (text) => variants.convert(phrases.convert(text));

const entriesOf = (dictionary) => dictionary.split("|").map((entry) => entry.split(" "));

/** Each Traditional character's Simplified form. */
export const SIMPLIFIED_FORMS = new Map(entriesOf(TSCharacters));

/** The characters that `cnToTw` changes when they stand alone. */
export const CONVERTED = [STCharacters, TWVariants]
    .flatMap(entriesOf)
    .map(([char]) => char)
    .filter((char) => cnToTw(char) !== char);

/** The length of the longest Simplified phrase that OpenCC lists at the start of the text. */
export const phraseLength = (text) => phrases.matchPrefix(text, 0)?.end ?? 0;
