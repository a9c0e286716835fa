import { fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(testID: string): Promise<void> {
  await fireEvent.press(await screen.findByTestId(testID));
}

export async function typeText(testID: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByTestId(testID), text);
}
