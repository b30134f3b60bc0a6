import type { UntypedQuery } from '../store';
import type { SqlValue } from './sql-connection';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

// Without statistics the planner prefers records_by_date for its order, and scans the collection.
function chooseIndex(query: UntypedQuery): string {
  if (query.ids) return 'records_by_id';
  return query.parentIds ? 'records_by_parent' : 'records_by_date';
}

function buildInCondition(column: string, values: readonly string[]): SqlFragment {
  // Equality lets SQLite read the index in date order and stop at the limit.
  if (values.length === 1) return { sql: `${column} = ?`, parameters: [...values] };
  return {
    sql: `${column} IS NOT NULL AND ${column} IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(values)],
  };
}

/** The FROM and WHERE clauses. For `search` they select only the records that have the field. */
export function buildQuerySource(collection: string, query: UntypedQuery): SqlFragment {
  const { ids, parentIds, dateRange, where = {}, search } = query;
  const conditions: SqlFragment[] = [
    { sql: 'collection = ? AND data IS NOT NULL', parameters: [collection] },
  ];
  if (ids) conditions.push(buildInCondition('id', ids));
  if (parentIds) conditions.push(buildInCondition('parent_id', parentIds));
  if (dateRange?.startDate !== undefined)
    conditions.push({ sql: 'date >= ?', parameters: [dateRange.startDate] });
  if (dateRange?.endDate !== undefined)
    conditions.push({ sql: 'date <= ?', parameters: [dateRange.endDate] });
  if (search) conditions.push({ sql: 'data ->> ? IS NOT NULL', parameters: [search.field] });
  for (const [field, value] of Object.entries(where)) {
    if (value !== undefined)
      conditions.push({
        sql: `data ->> ? IS ? ->> '$'`,
        parameters: [field, JSON.stringify(value)],
      });
  }
  return {
    sql: `FROM records INDEXED BY ${chooseIndex(query)} WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
