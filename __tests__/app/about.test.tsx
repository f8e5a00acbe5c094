import { render, screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import ToastHostProvider from '../../src/components/ui/ToastHostProvider';
import { createAppServices } from '../../src/createAppServices';
import { ServicesContext } from '../../src/hooks/useServices';
import AboutScreen from '../../src/screens/AboutScreen';
import { createFakeAdapters } from '../../test/createFakeAdapters';
import { pressButton, renderApp } from '../../test/renderApp';

const WEBSITE_URL = 'https://example.com/';

async function renderAbout() {
  await renderApp();
  await pressButton('About');
}

async function renderAboutWithWebsite() {
  const adapters = await createFakeAdapters();
  render(
    <ServicesContext value={createAppServices(adapters)}>
      <ToastHostProvider>
        <AboutScreen
          websiteUrl={WEBSITE_URL}
          onBack={jest.fn()}
          onOpenLicenses={jest.fn()}
        />
      </ToastHostProvider>
    </ServicesContext>,
  );
  return adapters;
}

test('About shows the version from package.json', async () => {
  await renderAbout();

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('Settings leads to About', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('About Glidecue');

  expect(screen.getByText('Works offline')).toBeOnTheScreen();
});

test('there is no Website row while app.json has no websiteUrl', async () => {
  await renderAbout();

  expect(screen.queryByText('Website')).toBeNull();
});

test('the Website row opens the configured URL', async () => {
  const { linkOpener } = await renderAboutWithWebsite();

  await pressButton('Website');

  expect(linkOpener.openedUrls).toEqual([WEBSITE_URL]);
});

test('the Website row shows a message on a phone with no browser', async () => {
  const { linkOpener } = await renderAboutWithWebsite();
  linkOpener.hasBrowser = false;

  await pressButton('Website');

  expect(screen.getByRole('alert')).toHaveTextContent(/Install a browser/);
});

test('the license list opens the text of the Inter license', async () => {
  await renderAbout();
  await pressButton('Open-source licenses');

  await pressButton('Inter');

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});
