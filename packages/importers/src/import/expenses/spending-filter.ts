import { RowError } from '../import-error';
import type { PreviewBuilder } from '../preview-builder';
import type { AmountParts, Direction } from './amount-text';
import { parseDirection } from './column-names';

export const INCOMING_REASON = 'Money received, not an expense';

const MAX_DIRECTION_LABEL_COUNT = 20;
const CARD_CREDIT_TEXT = /thank you|autopay|payment received|refund|^payment$/i;

export interface Transaction {
  amount: AmountParts;
  /** The cell of the direction column, or ''. */
  directionLabel: string;
  cells: readonly string[];
}

/** A label with an unknown meaning is a question, unless the file's signs already give the direction. */
function resolveDirections(
  transactions: readonly Transaction[],
  builder: PreviewBuilder,
): Map<string, Direction | undefined> {
  const labels = [...new Set(transactions.map(({ directionLabel }) => directionLabel))].filter(
    Boolean,
  );
  const canAsk =
    labels.length <= MAX_DIRECTION_LABEL_COUNT &&
    !transactions.some(({ amount }) => amount.isNegative);
  const askDirection = (label: string): Direction =>
    builder.askQuestion<Direction>({
      id: `direction:${label}`,
      kind: 'choice',
      prompt: `Are rows marked “${label}” expenses?`,
      options: [
        { value: 'outgoing', label: 'Yes' },
        { value: 'incoming', label: 'No' },
      ],
      suggestedAnswer: /transfer/i.test(label) ? 'incoming' : 'outgoing',
    });
  return new Map(
    labels.map((label) => [
      label,
      parseDirection(label) ?? (canAsk ? askDirection(label) : undefined),
    ]),
  );
}

function calculateNegativeShare(transactions: readonly Transaction[]): number {
  return (
    transactions.filter(({ amount }) => amount.isNegative).length / Math.max(1, transactions.length)
  );
}

/** Banks write spending as negative. Credit cards write it as positive, with a few negative payments. */
function isLikelyCardStatement(transactions: readonly Transaction[]): boolean {
  const hasCardCredit = transactions.some(
    ({ amount, cells }) => amount.isNegative && cells.some((cell) => CARD_CREDIT_TEXT.test(cell)),
  );
  const negativeShare = calculateNegativeShare(transactions);
  return negativeShare <= 0.25 || (hasCardCredit && negativeShare < 0.5);
}

function resolveIsSpendingNegative(
  transactions: readonly Transaction[],
  builder: PreviewBuilder,
): boolean {
  if (calculateNegativeShare(transactions) === 1) return true;
  const answer = builder.askQuestion({
    id: 'spendingSign',
    kind: 'choice',
    prompt: 'Which amounts are expenses?',
    options: [
      { value: 'negative', label: 'Negative amounts' },
      { value: 'positive', label: 'Positive amounts' },
    ],
    suggestedAnswer: isLikelyCardStatement(transactions) ? 'positive' : 'negative',
  });
  return answer === 'negative';
}

/** Returns a function that throws `RowError` for any of `transactions` that is not spending. */
export function createSpendingAssertion(
  transactions: readonly Transaction[],
  isDebitColumn: boolean,
  builder: PreviewBuilder,
): (transaction: Transaction) => void {
  const directionByLabel = resolveDirections(transactions, builder);
  const getDirection = ({ amount, directionLabel }: Transaction): Direction | undefined =>
    amount.direction ??
    directionByLabel.get(directionLabel) ??
    (isDebitColumn ? 'outgoing' : undefined);

  const isDebitNegative =
    calculateNegativeShare(
      transactions.filter((transaction) => getDirection(transaction) === 'outgoing'),
    ) > 0.5;
  const isSpendingNegative =
    !transactions.every(getDirection) && resolveIsSpendingNegative(transactions, builder);

  return (transaction) => {
    const direction = getDirection(transaction);
    // A debit whose sign differs from that of most debits is a refund.
    const hasSpendingSign =
      transaction.amount.isNegative === (direction ? isDebitNegative : isSpendingNegative);
    if (direction === 'incoming' || !hasSpendingSign) throw new RowError(INCOMING_REASON);
  };
}
