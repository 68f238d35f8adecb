import { expect } from '../harness';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Types into fields by their labels. */
export async function fill(page, values) {
  for (const [name, value] of Object.entries(values))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
}

/** Chooses from the list that a field opens. */
export async function pick(page, label, option) {
  await page.getByRole('button', { name: new RegExp(`^${label}(:|$)`) }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

/** Presses a sheet's button, and waits for the sheet to close. */
export async function confirm(page, name) {
  await button(page.getByRole('dialog'), name).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
