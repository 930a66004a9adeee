import { screen } from '@testing-library/react-native';
import { renderApp } from '@test/render-app';

function BrokenSection() {
  throw new Error('The render failed');
}

async function openBrokenMenu() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp('/', { gateways: { MenuExtension: BrokenSection } });
  await app.user.press(screen.getByRole('button', { name: 'メニュー' }));
  return app;
}

it('shows the recovery screen after a render error', async () => {
  await openBrokenMenu();

  expect(screen.getByText('画面を表示できませんでした')).toBeVisible();
});

it('returns to Home, not to the failing screen, on retry', async () => {
  const { user } = await openBrokenMenu();

  await user.press(screen.getByRole('button', { name: 'もう一度試す' }));

  expect(screen.getByRole('tab', { name: 'ホーム', selected: true })).toBeVisible();
});
