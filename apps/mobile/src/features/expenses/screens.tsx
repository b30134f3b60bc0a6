import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { ExpensesScreen } from './expenses-screen';
import { AddExpenseScreen } from './form/add-expense-screen';
import { EditExpenseScreen } from './form/edit-expense-screen';
import { EditRecurringExpenseScreen } from './form/edit-recurring-expense-screen';
import { CategoryExpensesScreen } from './list/category-expenses-screen';
import { RecurringExpensesScreen } from './list/recurring-expenses-screen';
import { SearchExpensesScreen } from './list/search-expenses-screen';

export const expenseScreens: ReactNode = (
  <>
    <Stack.Screen name="Expenses" component={ExpensesScreen} />
    <Stack.Screen name="AddExpense" component={AddExpenseScreen} />
    <Stack.Screen name="EditExpense" component={EditExpenseScreen} />
    <Stack.Screen name="CategoryExpenses" component={CategoryExpensesScreen} />
    <Stack.Screen name="SearchExpenses" component={SearchExpensesScreen} />
    <Stack.Screen name="RecurringExpenses" component={RecurringExpensesScreen} />
    <Stack.Screen name="EditRecurringExpense" component={EditRecurringExpenseScreen} />
  </>
);
