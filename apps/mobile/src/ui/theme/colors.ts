const LIGHT_COLORS = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  text: '#16181D',
  textSecondary: '#5A606B',
  /** Text and icons on a filled accent. */
  onAccent: '#FFFFFF',
  /** Text and icons on a mood colour, which is pale in both schemes. */
  onMood: '#16181D',
  divider: '#E2E4E9',
  outline: '#858B96',
  error: '#C0262D',

  goals: '#5B4BD6',
  workouts: '#B8480F',
  expenses: '#1F7A3D',
  steps: '#0B7772',
  water: '#0F6BC2',
  habits: '#8F3BB8',
  attendance: '#8A6400',
  assignments: '#47607F',
  mood: '#BD2F74',

  angry: '#F2936E',
  bad: '#F5C46B',
  sad: '#A5B9F2',
  okay: '#CFD3DB',
  good: '#A3DFB4',
  great: '#4CC29C',

  food: '#D9730D',
  transport: '#2B7BD3',
  shopping: '#C9468F',
  bills: '#2E8B57',
  health: '#1496A8',
  education: '#7460DB',
  fun: '#A38200',
  other: '#767D89',
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  background: '#101114',
  surface: '#1C1E22',
  text: '#F1F2F4',
  textSecondary: '#A5AAB4',
  onAccent: '#101114',
  onMood: '#16181D',
  divider: '#30333A',
  outline: '#777D88',
  error: '#FF9A94',

  goals: '#B3A9FF',
  workouts: '#FFA873',
  expenses: '#7FD79A',
  steps: '#62D6CD',
  water: '#84C2FF',
  habits: '#DBA4F5',
  attendance: '#E9C55C',
  assignments: '#A9C0DE',
  mood: '#FF9CC8',

  angry: '#E58B68',
  bad: '#E3B563',
  sad: '#93A8E3',
  okay: '#AEB4BF',
  good: '#8FCFA2',
  great: '#43B590',

  food: '#FFB066',
  transport: '#84BBFA',
  shopping: '#F79ACB',
  bills: '#7FD3A0',
  health: '#6AD2E0',
  education: '#B6A9FA',
  fun: '#E6CB5C',
  other: '#AEB4BF',
};

export function getColors(isDark: boolean): Colors {
  return isDark ? DARK_COLORS : LIGHT_COLORS;
}

/** `color` must be `#RRGGBB`. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
