/**
 * An answer as it is added to the experience field, with the section and question that prompted
 * it, since 「三萬二」 alone would mean nothing later. It is Chinese in either interface language.
 */
export const formatAnswer = (heading, { question, answer }) =>
    `（關於「${heading}」）問：${question.trim()}\n答：${answer.trim()}`;

/** The field without those headings and questions, which are a model's words and not the host's. */
export const withoutQuestions = (experience) => experience.replace(/^（關於「.*」）問：.*$/gm, "");
