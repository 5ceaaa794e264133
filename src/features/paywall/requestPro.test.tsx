import { grantPro } from '@test/fixtures/entitlement';
import { advanceTimers, press, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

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

  it('continues once after a double tap', async () => {
    await renderApp();
    const onResult = await startAction(() =>
      Promise.all([requestPro('pdfExport'), requestPro('pdfExport')]),
    );

    await press('Subscribe');

    expect(onResult).toHaveBeenCalledWith([false, true]);
    expect(queryPaywall()).toBeNull();
  });

  it('opens the paywall again when another screen covers it', async () => {
    await renderApp();
    await startAction(() => requestPro('pdfExport'));
    act(() => router.navigate('/recipes/country-loaf'));

    await startAction(() => requestPro('starters'));

    expect(screen.getByRole('heading', { name: 'Room for another jar' })).toBeOnTheScreen();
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
    const save = jest.fn(saveSixthRecipe);
    const onResult = await startAction(() => saveWithinLimit(save));

    await press('Subscribe');

    expect(save).toHaveBeenLastCalledWith(true);
    expect(onResult).toHaveBeenCalledWith(true);
  });

  it('resolves false when the baker declines', async () => {
    await renderApp();
    const onResult = await startAction(() => saveWithinLimit(saveSixthRecipe));

    await press('Close');

    expect(onResult).toHaveBeenCalledWith(false);
  });

  it('rethrows an error that is not a limit', async () => {
    const save = () => Promise.reject(new Error('disk full'));

    await expect(saveWithinLimit(save)).rejects.toThrow('disk full');
  });
});
