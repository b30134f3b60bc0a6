import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { FakeHomeWidget } from '../fakes/fake-home-widget';

export function WidgetControls({ homeWidget }: { homeWidget: FakeHomeWidget }): ReactNode {
  const content = useStore(homeWidget.content);
  if (!content) return <button onClick={() => homeWidget.addToHomeScreen()}>Add the widget</button>;
  if (content.kind === 'message') return <span>{content.text}</span>;

  const { water, habits } = content;
  return (
    <>
      <span>
        <b>{water.title}</b> {water.caption}
      </span>
      <button onClick={() => homeWidget.emitEvent({ kind: 'addWater' })}>
        {water.buttonLabel}
      </button>
      <span>{habits.title}</span>
      {habits.items.map(({ id, name, isDone }) => (
        <button
          key={id}
          disabled={isDone}
          onClick={() => homeWidget.emitEvent({ kind: 'checkHabit', habitId: id })}
        >
          {name}
        </button>
      ))}
    </>
  );
}
