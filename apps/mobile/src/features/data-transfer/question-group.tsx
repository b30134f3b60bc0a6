import { getAnswer, type Answers, type Question } from '@all-one/importers/import';
import type { ReactNode } from 'react';
import { CurrencySheet, OptionRow, PickerRow, RowGroup, SectionHeader } from '../../ui';

interface QuestionRowProps {
  question: Question;
  answer: string;
  onChange: (answer: string) => void;
}

function QuestionRow({
  question: { kind, prompt, options },
  answer,
  onChange,
}: QuestionRowProps): ReactNode {
  const icon = kind === 'layout' ? 'table-column' : 'help-circle-outline';
  if (kind !== 'currency')
    return (
      <OptionRow icon={icon} title={prompt} options={options} value={answer} onChange={onChange} />
    );
  return (
    <PickerRow
      icon={icon}
      title={prompt}
      value={answer}
      renderPicker={(closePicker) => (
        <CurrencySheet value={answer} onChange={onChange} onClose={closePicker} />
      )}
    />
  );
}

interface QuestionGroupProps {
  title: string;
  questions: readonly Question[];
  answers: Answers;
  onAnswer: (questionId: string, answer: string) => void;
}

export function QuestionGroup({
  title,
  questions,
  answers,
  onAnswer,
}: QuestionGroupProps): ReactNode {
  if (questions.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {questions.map((question) => (
          <QuestionRow
            key={question.id}
            question={question}
            answer={getAnswer(question, answers)}
            onChange={(answer) => onAnswer(question.id, answer)}
          />
        ))}
      </RowGroup>
    </>
  );
}
