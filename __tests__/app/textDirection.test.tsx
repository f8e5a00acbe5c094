import { fireEvent, screen } from '@testing-library/react-native';
import { getCard } from '../../test/libraryQueries';
import { actAndFlush, renderApp } from '../../test/renderApp';

const ENGLISH_BODY = 'مرحبا is how we greet our guests';
const ARABIC_BODY = 'Glidecue مساء الخير وأهلاً بكم';

test.each([
  ['English that starts with an Arabic word', ENGLISH_BODY, '\u200E'],
  ['Arabic that starts with a Latin name', ARABIC_BODY, '\u200F'],
])('a card marks the direction of %s', async (_, body, expectedMark) => {
  await renderApp({ bodies: [body] });

  expect(screen.getByText(expectedMark + body)).toBeOnTheScreen();
});

test('the long-press sheet aligns an Arabic title to the right', async () => {
  await renderApp({ bodies: [ARABIC_BODY] });

  await actAndFlush(() => fireEvent(getCard(ARABIC_BODY), 'longPress'));

  expect(screen.getByRole('heading', { name: /Glidecue/ })).toHaveStyle({
    textAlign: 'right',
  });
});
