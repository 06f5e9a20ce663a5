// An answer is `{question, answer, about?}`, one to a question, whether the outline or the check
// asked it. `about` is the heading of the section that the question was about.

export const answerTo = (answers, question) =>
    answers?.find((item) => item.question === question)?.answer ?? "";

/** An answer that has been emptied stays listed, so that its field does not go while in use. */
export const withAnswer = (answers, item) =>
    answers.some(({ question }) => question === item.question)
        ? answers.map((other) =>
              other.question === item.question ? { ...other, answer: item.answer } : other,
          )
        : [...answers, item];
