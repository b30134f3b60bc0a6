export { CATEGORY_LABELS } from './expense-labels';
export { ExpensesTile } from './expenses-tile';
export { RecurringExpenseGenerator } from './recurring-expense-generator';
export { expenseScreens } from './screens';
