import { expect } from '@playwright/test';

/** Locates `text` on the current screen. Screens below it stay in the page, hidden. */
export function findText(page, text) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function expectText(page, text) {
  await expect(findText(page, text).first()).toBeVisible();
}

/** Checks the value shown beside or below `label`. */
export async function expectValue(page, label, value) {
  await expect(findText(page, label).first().locator('..')).toContainText(value);
}

/** The last match is the one in the topmost dialog. */
export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function pressText(page, text) {
  await findText(page, text).last().click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export async function pickOption(page, fieldLabel, optionName) {
  await pressButton(page, fieldLabel);
  await page.getByRole('radio', { name: optionName }).last().click();
}

export async function pickDate(page, fieldLabel, date) {
  await pressButton(page, fieldLabel);
  await page.locator('input[type=date]').fill(date);
  await pressButton(page, /^(Done|完成)$/);
}
