import type { Answers, Question } from './import-types';

/** The user's answer, or the suggested answer while there is none that `question` offers. */
export function getAnswer<Value extends string>(
  question: Question<Value>,
  answers: Answers,
): Value {
  const isOffered = (answer: string | undefined): answer is Value =>
    question.kind === 'currency'
      ? answer !== undefined
      : question.options.some(({ value }) => value === answer);
  const answer = answers[question.id];
  return isOffered(answer) ? answer : question.suggestedAnswer;
}
