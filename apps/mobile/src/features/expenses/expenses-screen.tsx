import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import { buildOptions, IconButton, Screen, usePeriod } from '../../ui';
import { TabBar } from '../../ui/controls/tab-bar';
import { BudgetTab } from './budget/budget-tab';
import { ListTab } from './list/list-tab';
import { ReportsTab } from './reports/reports-tab';

const TAB_NAMES = ['list', 'budget', 'reports'] as const;
const TAB_OPTIONS = buildOptions(TAB_NAMES, { list: 'List', budget: 'Budget', reports: 'Reports' });

export function ExpensesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('list');
  const listControl = usePeriod('month');
  const monthControl = usePeriod('month');
  const listedDate =
    tabName === 'list' && listControl.period.unit === 'day'
      ? listControl.period.startDate
      : undefined;

  return (
    <Screen
      title="Expenses"
      accent="expenses"
      actions={
        <>
          <IconButton
            icon="magnify"
            accessibilityLabel="Search expenses"
            onPress={() => navigation.navigate('SearchExpenses')}
          />
          <IconButton
            icon="repeat"
            accessibilityLabel="Recurring expenses"
            onPress={() => navigation.navigate('RecurringExpenses')}
          />
        </>
      }
      floatingButton={
        tabName === 'budget'
          ? undefined
          : {
              label: 'Add expense',
              onPress: () => navigation.navigate('AddExpense', { date: listedDate }),
            }
      }
    >
      <TabBar options={TAB_OPTIONS} value={tabName} onChange={setTabName} />
      {tabName === 'list' && <ListTab periodControl={listControl} />}
      {tabName === 'budget' && <BudgetTab monthControl={monthControl} />}
      {tabName === 'reports' && <ReportsTab monthControl={monthControl} />}
    </Screen>
  );
}
