import { act, fireEvent, screen } from "@testing-library/react-native";

/** A screen's first render compiles its modules, which on a busy computer takes far longer than the default second. */
export const PATIENCE = { timeout: 30_000 };

export const findText = (text) => screen.findByText(text, {}, PATIENCE);
export const findButton = (name) => screen.findByRole("button", { name }, PATIENCE);

export async function press(name) {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}
