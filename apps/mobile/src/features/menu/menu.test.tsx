import { screen } from '@testing-library/react-native';
import { renderApp } from '@test/render-app';

describe('Menu', () => {
  it.each([
    ['予算', '/budget'],
    ['グループ', '/groups'],
    ['おトク情報', '/offers'],
    ['プレミアム', '/premium'],
    ['カテゴリ', '/categories'],
    ['自動分類のルール', '/rules'],
    ['明細の取り込み', '/imports/new'],
    ['通知の設定', '/notifications/settings'],
    ['設定', '/settings'],
    ['お問い合わせ', '/support'],
  ])('opens %s', async (name, expectedPath) => {
    const { user, getPathname } = await renderApp('/menu');

    await user.press(screen.getByRole('button', { name: new RegExp(`^${name}`) }));

    expect(getPathname()).toBe(expectedPath);
  });

  it('shows the total of this month’s budget limits', async () => {
    const budgets = [
      { id: 'budget-1', categoryId: 'food', month: '2027-01', limitJpy: 60_000 },
      { id: 'budget-2', categoryId: 'transport', month: '2027-01', limitJpy: 8_000 },
    ];

    await renderApp('/menu', { snapshot: { budgets } });

    expect(screen.getByRole('button', { name: /^予算/ })).toHaveTextContent('予算¥68,000');
  });
});
