import { emitAppStates } from '@test/app-state';
import { fillField } from '@test/interactions';
import { renderWithNotifications } from '@test/notifications';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

const renderSettings = (options) => renderWithNotifications('/notifications/settings', options);
const getSwitch = (title) => screen.getByRole('switch', { name: new RegExp(`^${title}`) });

beforeEach(() => jest.clearAllMocks());

describe('settings', () => {
  it('saves the push switch', async () => {
    const { user, storedPreferences } = await renderSettings();

    await user.press(getSwitch('新しい入出金'));

    expect(storedPreferences.pushNewTx).toBe(true);
    expect(getSwitch('新しい入出金')).toBeChecked();
  });

  it('reverts a switch and says why when offline', async () => {
    const { user, server } = await renderSettings();
    server.isOffline = true;

    await user.press(getSwitch('新しい入出金'));

    expect(await screen.findByText(/^通信できません/)).toBeOnTheScreen();
    expect(getSwitch('新しい入出金')).not.toBeChecked();
  });

  it('shows that the permission is needed after a refusal', async () => {
    const push = { permission: 'undetermined', promptAnswer: 'denied' };
    const { user } = await renderSettings({ push });

    await user.press(getSwitch('新しい入出金'));

    expect(getSwitch('新しい入出金')).toHaveTextContent(/オフ（許可が必要です）/);
    expect(getSwitch('新しい入出金')).not.toBeChecked();
  });

  it('opens the system settings when the permission is denied', async () => {
    const { user } = await renderSettings({ push: { permission: 'denied' } });

    await user.press(getSwitch('新しい入出金'));

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('turns on when the user returns with the permission', async () => {
    const { user, gateways } = await renderSettings({ push: { permission: 'denied' } });
    await user.press(getSwitch('新しい入出金'));

    gateways.push.permission = 'granted';
    await emitAppStates('background', 'active');

    expect(getSwitch('新しい入出金')).toBeChecked();
  });

  it.each(['大きな入出金', '予算のアラート', '月のまとめ'])(
    'opens the premium prompt when a free user taps %s',
    async (title) => {
      const { user } = await renderSettings();

      await user.press(getSwitch(title));

      expect(screen.getByText('この通知はプレミアムでご利用いただけます。')).toBeVisible();
    },
  );

  it('shows a stored premium preference as off on the free plan', async () => {
    await renderSettings({ preferences: { budgetAlertOn: true } });

    expect(getSwitch('予算のアラート')).not.toBeChecked();
  });

  it('saves the e-mail threshold', async () => {
    const preferences = { alertEmailOn: true };
    const { user, storedPreferences } = await renderSettings({ plan: 'premium', preferences });

    await user.press(screen.getByText('¥100,000 以上'));
    fillField('1回の入出金がこの金額以上のとき', '50000');
    await user.press(screen.getByRole('button', { name: '完了' }));

    expect(storedPreferences.alertThresholdJpy).toBe(50_000);
    expect(screen.getByText('¥50,000 以上')).toBeVisible();
  });
});
