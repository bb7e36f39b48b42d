// The breeder's answers about words and columns, which are offered again and never applied unasked.

import type { Question } from './questions';

/** By each question's memory key, the latest last. */
export type LastAnswers = readonly (readonly [key: string, answer: string])[];

const MAX_KEPT = 200;

export function withAnswersOf(questions: readonly Question[], last: LastAnswers): LastAnswers {
  const given = new Map(
    questions.flatMap(({ memoryKey, answer, isAnswered }) =>
      memoryKey && isAnswered ? [[memoryKey, answer!] as const] : [],
    ),
  );
  return [...last.filter(([key]) => !given.has(key)), ...given].slice(-MAX_KEPT);
}

/** The questions that she has not answered this time, each with what she said before. */
export function offeredAgain(questions: readonly Question[], last: LastAnswers): Map<Question, string> {
  const before = new Map<string | undefined, string>(last);
  return new Map(
    questions.flatMap((question) => {
      const answer = before.get(question.memoryKey);
      const isOffered =
        answer && !question.isAnswered && answer !== question.answer && question.choices.includes(answer);
      return isOffered ? [[question, answer] as const] : [];
    }),
  );
}
