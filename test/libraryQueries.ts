import { screen } from '@testing-library/react-native';

type TestElement = ReturnType<typeof screen.getByRole>;

/** FlashList recycles its cells, so their tree order differs from their order on screen. */
function getListIndex(element: TestElement): number {
  return element.props.index ?? getListIndex(element.parent!);
}

export function getCard(title: string): TestElement {
  return screen.getByRole('button', { name: title });
}

/** Returns the titles of the Library's cards, from top to bottom. */
export function getCardTitles(): string[] {
  return screen
    .queryAllByHintText(/ words? · /)
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map(card => card.props.accessibilityLabel);
}
