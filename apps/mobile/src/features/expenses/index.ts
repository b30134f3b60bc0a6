export const expenseScreens = null;
export const ExpensesTile = (): null => null;
