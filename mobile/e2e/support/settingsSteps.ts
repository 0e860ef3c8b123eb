import { expect, type Page } from '@playwright/test';

import { openTab, tapButton } from './librarySteps';

export async function confirmDialog(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Buys the monthly plan on an open Paywall, and stays on its confirmation. */
export async function buyMonthlyPlan(page: Page): Promise<void> {
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await tapButton(page, 'Subscribe for €2.99 a month');
  await expect(
    page.getByRole('heading', { name: 'Welcome to Plus' }),
  ).toBeVisible();
}

/** Ends on Settings. */
export async function subscribeFromSettings(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await tapButton(page, /^Free plan/);
  await buyMonthlyPlan(page);
  await tapButton(page, 'Continue');
}
