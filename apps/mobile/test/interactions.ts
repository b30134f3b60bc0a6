import { fireEvent, screen } from '@testing-library/react-native';
import { DatePickerModal, TimePickerModal } from 'react-native-paper-dates';
import { runAndFlush } from './render-app';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

export function getRadio(name) {
  return screen.getByRole('radio', { name });
}

/** Gestures are recognized by native code, so this fires the event that a completed swipe causes. */
export function swipeRow(row) {
  return runAndFlush(() => fireEvent(row, 'swipeableOpen'));
}

/** Confirms the open date picker. Its calendar draws no days without a native layout pass. */
export function pickDate(date) {
  return runAndFlush(() =>
    screen
      .UNSAFE_getByType(DatePickerModal.type)
      .props.onConfirm({ date: new Date(`${date}T12:00`) }),
  );
}

export function pickTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return runAndFlush(() =>
    screen.UNSAFE_getByType(TimePickerModal.type).props.onConfirm({ hours, minutes }),
  );
}

/** Gives the chart a width, and presses at `position`, from 0 (left) to 1 (right). */
export async function pressChart(chart, position) {
  const width = 300;
  await runAndFlush(() =>
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width, height: 120 } } }),
  );
  await runAndFlush(() =>
    fireEvent(chart, 'pressIn', { nativeEvent: { locationX: position * width } }),
  );
}
