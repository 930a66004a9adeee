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
    ['通知', '/notifications/settings'],
    ['設定', '/settings'],
    ['お問い合わせ', '/support'],
  ])('opens %s', async (name, expectedPath) => {
    const { user, getPathname } = await renderApp('/menu');

    await user.press(screen.getByRole('button', { name }));

    expect(getPathname()).toBe(expectedPath);
  });
});
