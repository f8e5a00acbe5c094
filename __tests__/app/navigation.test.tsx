import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  actAndFlush,
  doublePressButton,
  pressButton,
  renderApp,
} from '../../test/renderApp';

/** Android sends Back to the most recently shown dialog window. */
function pressBackOnTopSheet() {
  const topModal = screen.UNSAFE_getAllByType(Modal).at(-1);
  return actAndFlush(() => fireEvent(topModal, 'requestClose'));
}

test.each(['New script', 'Settings', 'About'])(
  'a double tap on "%s" opens one screen',
  async name => {
    await renderApp();

    await doublePressButton(name);
    await pressButton('Back');

    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
  },
);

test('a double tap on Back closes one screen', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('About Glidecue');

  await doublePressButton('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('Android Back closes a sheet before its screen', async () => {
  await renderApp({ bodies: ['Welcome'] });
  await pressButton(/^Welcome/);
  await pressButton('Share');

  await pressBackOnTopSheet();

  expect(screen.queryByText('Save text')).toBeNull();
  expect(screen.getByLabelText('Script text')).toBeOnTheScreen();
});

test('Android Back closes a picker before the sheet under it', async () => {
  await renderApp({ bodies: ['Welcome'] });
  await pressButton(/^Welcome/);
  await pressButton('Speak');
  await pressButton(/^Language/);

  await pressBackOnTopSheet();

  expect(screen.queryByText('Automatic')).toBeNull();
  expect(screen.getByText('Read aloud')).toBeOnTheScreen();
});
