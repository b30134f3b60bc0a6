export interface WidgetHabit {
  id: string;
  name: string;
  isDone: boolean;
}

export interface WidgetSummary {
  kind: 'summary';
  water: { title: string; caption: string; progress: number; buttonLabel: string; url: string };
  habits: { title: string; items: WidgetHabit[]; url: string };
}

export type WidgetContent = WidgetSummary | { kind: 'message'; text: string };

/** Each value is `#RRGGBB`. */
export type WidgetColors = Record<
  'surface' | 'text' | 'textSecondary' | 'divider' | 'onAccent' | 'water' | 'habits',
  string
>;

export type WidgetEvent =
  { kind: 'refresh' } | { kind: 'addWater' } | { kind: 'checkHabit'; habitId: string };

export interface HomeWidget {
  /** Whether the user has put the widget on a home screen. */
  isAdded(): Promise<boolean>;
  showContent(
    content: WidgetContent,
    colors: { light: WidgetColors; dark: WidgetColors },
  ): Promise<void>;
  /** Must be called while the bundle loads, because an event can start the app with no React tree. */
  setEventHandler(handleEvent: (event: WidgetEvent) => Promise<void>): void;
}
