import { navigate, press, runDevCommand } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

/** Opens the paywall above Today after a dev menu command, then presses the button `buttonKey`. */
function definePaywallState(name: string, command: string, buttonKey?: string) {
  defineScreenshot(`paywall-${name}`, {
    async arrange(page, t) {
      await runDevCommand(page, command);
      await navigate(page, '/paywall');
      if (buttonKey) await press(page, t(buttonKey));
    },
  });
}

defineScreenshot('paywall-recipe-limit', {
  arrange: (page) => navigate(page, '/paywall?reason=recipes'),
});
defineScreenshot('paywall-dough-check', { path: '/paywall?reason=doughCheck', height: 1300 });
defineScreenshot('paywall-unconfirmed', { path: '/paywall', scenario: 'pro-unconfirmed' });
definePaywallState('loading', 'Store: unresponsive');
definePaywallState('store-unavailable', 'Store: unavailable');
definePaywallState('offline', 'Offline');
definePaywallState('pending', 'Purchase: pending', 'paywall.purchase');
definePaywallState('declined', 'Purchase: notAllowed', 'paywall.purchase');
definePaywallState('nothing-to-restore', 'Free', 'paywall.restore');
definePaywallState('success', 'Purchase: purchased', 'paywall.purchase');
definePaywallState('already-pro', 'Pro');
defineScreenshot('paywall-settings-free', { path: '/settings' });
defineScreenshot('paywall-settings-pro', { path: '/settings', scenario: 'pro', height: 2100 });
defineScreenshot('legal-privacy', { path: '/privacy', height: 1500 });
defineScreenshot('legal-terms', { path: '/terms', height: 1500 });
