import {
  buildCreateWrite,
  buildIncrementWrite,
  buildRemoveWrite,
  buildSetWrite,
  buildUpdateWrite,
} from '@all-one/sync/store';
import fc from 'fast-check';
import { buildGoal } from '../../../packages/sync/test/open-test-database';

export const PHONE_COUNT = 3;

/** A goal that is only ever incremented, so that its final value is known. */
export const COUNTER_ID = 'counter';

const goalIds = fc.constantFrom('a', 'b');
const values = fc.integer({ min: 1, max: 9 });

// The server rejects an update of a goal that another phone removed, and a startValue and a
// targetValue from two phones that are valid separately but not together.
const writes = fc
  .tuple(goalIds, values)
  .chain(([id, value]) =>
    fc.constantFrom(
      buildIncrementWrite('goals', COUNTER_ID, 'currentValue', value),
      buildIncrementWrite('goals', COUNTER_ID, 'currentValue', value * 10),
      buildIncrementWrite('goals', id, 'currentValue', value),
      buildSetWrite('goals', id, buildGoal({ title: `Set ${value}` })),
      buildCreateWrite('goals', id, buildGoal({ title: `Created ${value}` })),
      buildUpdateWrite('goals', id, { startValue: value }),
      buildUpdateWrite('goals', id, { targetValue: value }),
      buildRemoveWrite('goals', id),
    ),
  );

function buildSteps(weight, action, argument = fc.constant(null)) {
  return {
    weight,
    arbitrary: fc.record(
      { phoneIndex: fc.nat(PHONE_COUNT - 1), action: fc.constant(action), argument },
      { noNullPrototype: true },
    ),
  };
}

/** Each step calls the method `action` of one `SimulatedPhone`. */
export const schedules = fc.array(
  fc.oneof(
    buildSteps(60, 'commitWrite', writes),
    buildSteps(4, 'undoLastWrite'),
    buildSteps(1, 'writeSeveralPages'),
    buildSteps(
      50,
      'startSync',
      fc.constantFrom(
        'none',
        'none',
        'lost_request',
        'lost_response',
        'late_request',
        'late_response',
      ),
    ),
    buildSteps(8, 'deliverLateResponse'),
    buildSteps(8, 'deliverLateRequests'),
    buildSteps(6, 'restartApp'),
    buildSteps(3, 'expireToken'),
    buildSteps(5, 'signInAgain'),
    buildSteps(3, 'shiftClock', fc.integer({ min: -3650, max: 3650 })),
    buildSteps(5, 'createBackup'),
    buildSteps(4, 'restoreBackup'),
  ),
  { maxLength: 60, size: 'max' },
);
