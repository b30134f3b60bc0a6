export { AssignmentsTile } from './assignments-tile';
export { assignmentScreens } from './screens';
export { useAssignmentActions, useUnfinishedAssignments } from './use-assignments';
