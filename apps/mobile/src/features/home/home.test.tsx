import { screen } from '@testing-library/react-native';
import { buildTransaction } from '@test/builders';
import { renderApp } from '@test/render-app';

it.each([
  ['最初の口座を連携する', '/link'],
  ['支出を記録する', '/quick-add'],
])('leads a new user from %s to %s', async (name, expectedPath) => {
  const { user, getPathname } = await renderApp('/');

  await user.press(screen.getByRole('button', { name }));

  expect(getPathname()).toBe(expectedPath);
});

it('lists the latest five transactions', async () => {
  const transactions = [1, 2, 3, 4, 5, 6].map((day) =>
    buildTransaction({ payee: `店${day}`, date: `2027-01-0${day}` }),
  );

  await renderApp('/', { transactions });

  const titles = screen.getAllByText(/^店\d$/).map((text) => text.props.children);
  expect(titles).toEqual(['店6', '店5', '店4', '店3', '店2']);
});

it('promises no automatic entries when the server has no connector', async () => {
  await renderApp('/', { snapshot: { capabilities: { canLinkInstitutions: false } } });

  expect(screen.getByText(/明細を取り込むと/)).toBeVisible();
});
