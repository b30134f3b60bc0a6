import { buildSetWrite } from '@all-one/sync/store';
import { buildBudgetWrite } from '../src/features/expenses/expense-writes';
import { renderOffline } from './render-app';

/** By default a food expense in USD, on the date of `DEFAULT_NOW`. */
export function buildExpense(amountMinor, fields = {}) {
  return buildSetWrite('expenses', `expense-${amountMinor}`, {
    amountMinor,
    currency: 'USD',
    category: 'food',
    date: '2027-01-14',
    ...fields,
  });
}

export function buildBudget(amountMinor, fields = {}) {
  return buildBudgetWrite({ amountMinor, currency: 'USD', startDate: '2027-01-01', ...fields });
}

export function renderExpenses(records, options) {
  return renderOffline('Expenses', records, options);
}
