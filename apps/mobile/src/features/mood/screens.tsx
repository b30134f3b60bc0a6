import type { ReactNode } from 'react';
import { Stack } from '../../navigation/stack';
import { MoodEntryFormScreen } from './mood-entry-form-screen';
import { MoodScreen } from './mood-screen';
import { MoodSearchScreen } from './mood-search-screen';
import { MoodYearScreen } from './mood-year-screen';

export const moodScreens: ReactNode = (
  <>
    <Stack.Screen name="Mood" component={MoodScreen} />
    <Stack.Screen name="MoodEntryForm" component={MoodEntryFormScreen} />
    <Stack.Screen name="MoodYear" component={MoodYearScreen} />
    <Stack.Screen name="MoodSearch" component={MoodSearchScreen} />
  </>
);
