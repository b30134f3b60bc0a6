export const assignmentScreens = null;
export const AssignmentsTile = (): null => null;
