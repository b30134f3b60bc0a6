import { fireEvent, screen } from '@testing-library/react-native';
import { runAndFlush } from './render-app';

// getByRole does not recognize Android's native switch.
export function getSwitch(label) {
  return screen.getAllByLabelText(label).find(({ props }) => props.role === 'switch');
}

export function setSwitch(label, isOn) {
  return runAndFlush(() => fireEvent(getSwitch(label), 'valueChange', isOn));
}
