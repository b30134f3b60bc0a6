import { getDisplayUnit, toStoredValue, type DisplayUnit } from '@all-one/domain/units';
import { SET_FIELD_RANGES, type ExerciseSet, type SetField } from '@all-one/domain/workouts';
import type { Row } from '../files/csv-rows';
import type { CellGetter, Table } from '../files/table';
import { ImportError, RowError } from '../import-error';
import type { PreviewBuilder } from '../preview-builder';
import { createNumberParser } from '../values/number-parser';

type SetQuantity = 'weight' | 'distance';

const UNIT_PATTERNS: Record<SetQuantity, [RegExp, DisplayUnit][]> = {
  weight: [
    [/^kgs?$/i, getDisplayUnit('weight', 'metric')],
    [/^lbs?$/i, getDisplayUnit('weight', 'imperial')],
  ],
  distance: [
    [/^km$/i, getDisplayUnit('distance', 'metric')],
    [/^mi(\.|les?)?$/i, getDisplayUnit('distance', 'imperial')],
    [
      /^m(eters|etres)?$/i,
      { ...getDisplayUnit('distance', 'metric'), label: 'm', storedUnitsPerUnit: 0.001 },
    ],
  ],
};

const FIELD_LABELS: Record<SetField, string> = {
  repCount: 'number of reps',
  weightKg: 'weight',
  durationSeconds: 'duration',
  distanceKm: 'distance',
};

interface QuantityColumn {
  getText: CellGetter;
  resolveUnit: (row: Row) => DisplayUnit;
}

/** The unit is in the column's name ("weight_kg", "kg"), or in a column beside it, or else is a question. */
function findQuantityColumn(
  quantity: SetQuantity,
  table: Table,
  builder: PreviewBuilder,
): QuantityColumn {
  const findUnit = (text: string): DisplayUnit | undefined =>
    UNIT_PATTERNS[quantity].find(([pattern]) => pattern.test(text))?.[1];
  const columnName = table.columnNames.find(
    (name) => (name.startsWith(quantity) && !name.endsWith('unit')) || findUnit(name),
  );
  if (!columnName && quantity === 'weight')
    throw new ImportError('This looks like a workout export, but it has no weight column.');
  const headerUnitText = columnName?.replace(quantity, '').trim();
  const getUnitText = table.createCellGetter(`${quantity} unit`);
  const question = {
    id: `${quantity}Unit`,
    kind: 'choice',
    prompt: `Which unit are the ${quantity}s in?`,
    options: UNIT_PATTERNS[quantity].map(([, { label }]) => ({ value: label, label })),
    suggestedAnswer: getDisplayUnit(quantity, builder.context.units).label,
  } as const;

  return {
    getText: table.createCellGetter(columnName ?? quantity),
    resolveUnit(row) {
      const unitText = getUnitText(row) || headerUnitText || builder.askQuestion(question);
      const unit = findUnit(unitText);
      if (!unit) throw new RowError(`“${unitText}” isn’t a unit of ${quantity}`);
      return unit;
    },
  };
}

/** Parses the result of a set, whose columns Strong and Hevy name alike. */
export function createSetParser(table: Table, builder: PreviewBuilder): (row: Row) => ExerciseSet {
  const weight = findQuantityColumn('weight', table, builder);
  const distance = findQuantityColumn('distance', table, builder);
  const getReps = table.createCellGetter('reps');
  const getSeconds = table.createCellGetter('seconds', 'duration_seconds');
  const parseNumber = createNumberParser(
    [weight.getText, distance.getText, getReps, getSeconds].flatMap((getText) =>
      table.rows.map(getText),
    ),
    builder,
  );

  if (table.rows.some(table.createCellGetter('rpe')))
    builder.warnings.add('RPE isn’t imported, because sets here have none.');

  function parseField(
    field: SetField,
    text: string,
    convertValue: (value: number) => number,
  ): number | undefined {
    // Strong writes 0 in the columns that do not apply to a set.
    if (!text || parseNumber(text) === 0) return undefined;
    const value = convertValue(parseNumber(text));
    const { min, max } = SET_FIELD_RANGES[field];
    if (value < min || value > max || (field === 'repCount' && !Number.isInteger(value)))
      throw new RowError(`${text} isn’t a ${FIELD_LABELS[field]} that a set can have`);
    return value;
  }

  return (row) => {
    const set = {
      repCount: parseField('repCount', getReps(row), (value) => value),
      weightKg: parseField('weightKg', weight.getText(row), (value) =>
        toStoredValue(value, weight.resolveUnit(row)),
      ),
      durationSeconds: parseField('durationSeconds', getSeconds(row), Math.round),
      distanceKm: parseField('distanceKm', distance.getText(row), (value) =>
        toStoredValue(value, distance.resolveUnit(row)),
      ),
    };
    if (!set.repCount && !set.durationSeconds && !set.distanceKm)
      throw new RowError('The set has no reps, time or distance');
    return set;
  };
}
