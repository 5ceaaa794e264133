import { grantPro } from '@test/fixtures/entitlement';
import { advanceTimers, press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { act, screen } from '@testing-library/react-native';

import { assertCanCreate } from '@/domain/tier';

import { requestPro, saveWithinLimit } from './requestPro';

/** Starts `action`, and returns a mock that receives its result. */
async function startAction(action) {
  const onResult = jest.fn();
  act(() => void action().then(onResult));
  await advanceTimers();
  return onResult;
}

function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Ovenward Pro' });
}

function saveSixthRecipe(isPro: boolean) {
  assertCanCreate('recipes', 5, isPro);
  return 'recipe-id';
}

describe('requestPro', () => {
  it('resolves true for Pro without opening the paywall', async () => {
    await renderApp(grantPro(createTestServices()));

    const onResult = await startAction(() => requestPro('pdfExport'));

    expect(onResult).toHaveBeenCalledWith(true);
    expect(queryPaywall()).toBeNull();
  });

  it('resolves true and closes the paywall after a purchase', async () => {
    await renderApp();
    const onResult = await startAction(() => requestPro('pdfExport'));

    await press('Subscribe');

    expect(onResult).toHaveBeenCalledWith(true);
    expect(queryPaywall()).toBeNull();
  });

  it('resolves false when the baker closes the paywall', async () => {
    await renderApp();
    const onResult = await startAction(() => requestPro('pdfExport'));

    await press('Close');

    expect(onResult).toHaveBeenCalledWith(false);
  });

  it('resolves false for a second request while the paywall is open', async () => {
    await renderApp();
    await startAction(() => requestPro('pdfExport'));

    const onResult = await startAction(() => requestPro('pdfExport'));

    expect(onResult).toHaveBeenCalledWith(false);
  });

  it('keeps the terms open when a payment is approved, and continues after them', async () => {
    const { billing } = await renderApp();
    const onResult = await startAction(() => requestPro('pdfExport'));
    await press('Terms of use');
    act(() => billing.setSubscribed(true));
    await advanceTimers();
    expect(onResult).not.toHaveBeenCalled();

    await press('Close');

    expect(onResult).toHaveBeenCalledWith(true);
  });

  it('does not navigate when a purchase completes after the paywall has closed', async () => {
    const { billing } = await renderApp();
    await press('Settings');
    let resolvePurchase;
    billing.purchase = () => new Promise((resolve) => (resolvePurchase = resolve));
    await startAction(() => requestPro('pdfExport'));
    await press('Subscribe');
    await press('Close');

    resolvePurchase('purchased');
    await advanceTimers();

    expect(screen.getByRole('button', { name: /^You have Pro/ })).toBeOnTheScreen();
  });
});

describe('saveWithinLimit', () => {
  it('completes the save after a purchase', async () => {
    await renderApp();
    const onResult = await startAction(() => saveWithinLimit(saveSixthRecipe));

    await press('Subscribe');

    expect(onResult).toHaveBeenCalledWith({ result: 'recipe-id' });
  });

  it('resolves null when the baker declines', async () => {
    await renderApp();
    const onResult = await startAction(() => saveWithinLimit(saveSixthRecipe));

    await press('Close');

    expect(onResult).toHaveBeenCalledWith(null);
  });

  it('rethrows an error that is not a limit', async () => {
    const save = () => Promise.reject(new Error('disk full'));

    await expect(saveWithinLimit(save)).rejects.toThrow('disk full');
  });
});
