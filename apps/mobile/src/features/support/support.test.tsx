import { screen } from '@testing-library/react-native';
import { createRefusalHandler } from '@test/fake-server';
import { renderApp } from '@test/render-app';

const SEND_BUTTON = { name: '送信する' };
const createdAt = '2027-01-20T09:00:00';

function buildMessage(body, isFromStaff = false) {
  return { id: body, body, isFromStaff, createdAt };
}

/** One answered ticket, which takes follow-ups. */
function createTicketHandlers() {
  const messages = [buildMessage('更新されません。'), buildMessage('再連携してください。', true)];
  const tickets = [{ id: 'ticket-1', subject: '連携', status: 'answered', createdAt, messages }];
  return {
    'GET /support/tickets': () => tickets,
    'POST /support/tickets/:id/messages': ({ body }) => void messages.push(buildMessage(body.body)),
  };
}

it('opens the reply from the list of tickets', async () => {
  const { user } = await renderApp('/support', { handlers: createTicketHandlers() });

  await user.press(await screen.findByRole('button', { name: /回答あり/ }));

  expect(screen.getByText('再連携してください。')).toBeVisible();
});

it('moves a sent follow-up from the field to the conversation', async () => {
  const { user } = await renderApp('/support/ticket-1', { handlers: createTicketHandlers() });

  await user.paste(await screen.findByLabelText('メッセージを追加'), '直りました。');
  await user.press(screen.getByRole('button', SEND_BUTTON));

  expect(await screen.findByText('直りました。')).toBeVisible();
  expect(screen.getByLabelText('メッセージを追加')).toHaveDisplayValue('');
});

it('disables sending while the follow-up is blank', async () => {
  const { user } = await renderApp('/support/ticket-1', { handlers: createTicketHandlers() });

  await user.paste(await screen.findByLabelText('メッセージを追加'), ' ');

  expect(screen.getByRole('button', SEND_BUTTON)).toBeDisabled();
});

it('waits for a ticket that the cached list lacks', async () => {
  const handlers = { 'GET /support/tickets': () => [] };
  const { server, storage } = await renderApp('/support', { handlers });
  await screen.findByText(/まだありません/);
  screen.unmount();
  server.setHandlers(createTicketHandlers());

  const { getPathname } = await renderApp('/support/ticket-1', { server, storage });

  expect(await screen.findByLabelText('メッセージを追加')).toBeVisible();
  expect(getPathname()).toBe('/support/ticket-1');
});

it('opens the conversation of a new ticket', async () => {
  const handlers = {
    ...createTicketHandlers(),
    'POST /support/tickets': () => ({ id: 'ticket-1' }),
  };
  const { user, getPathname } = await renderApp('/support/new', { handlers });

  await user.paste(screen.getByLabelText('件名'), '連携');
  await user.paste(screen.getByLabelText('内容'), '更新されません。');
  await user.press(screen.getByRole('button', SEND_BUTTON));

  expect(getPathname()).toBe('/support/ticket-1');
});

it('asks for a subject and a message', async () => {
  const { user } = await renderApp('/support/new');

  await user.press(screen.getByRole('button', SEND_BUTTON));

  expect(screen.getByText('件名を入力してください。')).toBeVisible();
  expect(screen.getByText('内容を入力してください。')).toBeVisible();
});

it('keeps the text when sending fails', async () => {
  const handlers = { 'POST /support/tickets': createRefusalHandler(429, 'rate_limited') };
  const { user } = await renderApp('/support/new', { handlers });

  await user.paste(screen.getByLabelText('件名'), '連携');
  await user.paste(screen.getByLabelText('内容'), '更新されません。');
  await user.press(screen.getByRole('button', SEND_BUTTON));

  expect(await screen.findByText(/一時的に制限しています/)).toBeVisible();
  expect(screen.getByLabelText('内容')).toHaveDisplayValue('更新されません。');
});

it('expands an FAQ answer', async () => {
  const { user } = await renderApp('/faq');

  await user.press(screen.getByRole('button', { name: '解約するには？' }));

  expect(screen.getByText(/定期購入の設定から解約できます/)).toBeVisible();
});

it('expands the answers that match a search', async () => {
  const { user } = await renderApp('/faq');

  await user.paste(screen.getByLabelText('キーワードで探す'), '機種変更');

  expect(screen.getByText(/^新しい端末で/)).toBeVisible();
});

it('filters the FAQ by the text of the answers too', async () => {
  const { user } = await renderApp('/faq');

  await user.paste(screen.getByLabelText('キーワードで探す'), 'ａｔｍ');

  expect(screen.getByText('カード払いは重複しませんか？')).toBeVisible();
  expect(screen.queryByText('解約するには？')).toBeNull();
});
