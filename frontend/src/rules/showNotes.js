import { isFilled } from "@youliao/contract";

/** The generated notes, and under them the show's footer word for word. */
export const withFooter = (body, footer) => (isFilled(footer) ? `${body}\n\n${footer}` : body);
