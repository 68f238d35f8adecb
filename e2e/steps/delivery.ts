import type { Page } from '@playwright/test';
import { attach, expect, photo } from '../harness';
import { button, confirm } from './controls';

export async function openAtDesk(staff: Page, desk: string, record: string | RegExp) {
  await staff.getByRole('navigation').getByRole('button', { name: desk }).click();
  await staff.getByRole('button', { name: record }).click();
}

export async function assignLorry(staff: Page, plate: string, quintals: string) {
  await button(staff, 'Assign a lorry').click();
  const sheet = staff.getByRole('dialog');
  await sheet.getByLabel('Vehicle number').fill(plate);
  await sheet.getByLabel('Transporter').fill('Satpura Carriers');
  await sheet.getByLabel('Driver’s phone').fill('9000014410');
  await sheet.getByRole('textbox', { name: /^Load\b/ }).fill(quintals);
  const loadsOn = await sheet.getByLabel('Loading date').inputValue();
  const twoDaysOn = new Date(Date.parse(loadsOn) + 2 * 86_400_000).toISOString().slice(0, 10);
  await sheet.getByLabel('ETA', { exact: true }).fill(twoDaysOn);
  await confirm(staff, 'Assign');
  await expect(staff.getByText(plate)).toBeVisible();
}

/** From the order's screen. `plate` is needed only where several lorries wait. */
async function weigh(page: Page, [action, field, confirmation]: string[], quintals: string, plate?: string) {
  await button(page, action).click();
  const sheet = page.getByRole('dialog');
  if (plate) await sheet.getByRole('button', { name: plate }).click();
  await sheet.getByRole('textbox', { name: field }).fill(quintals);
  await attach(button(sheet, 'File'), photo());
  await expect(button(sheet, 'Open attachment 1')).toBeVisible();
  await confirm(page, confirmation);
}

export const dispatchLorry = (supplier: Page, quintals: string, plate?: string) =>
  weigh(supplier, ['Mark dispatched', 'Loaded weight', 'Confirm dispatch'], quintals, plate);

export const receiveLorry = (buyer: Page, quintals: string, plate?: string) =>
  weigh(buyer, ['Mark delivered', 'Weighbridge weight', 'Confirm delivery'], quintals, plate);

export async function acceptQuality(buyer: Page) {
  await button(buyer, 'Accept quality').click();
  await confirm(buyer, 'Yes, accept');
  await expect(button(buyer, 'Accept quality')).toBeHidden();
}

export async function payInFull(buyer: Page) {
  await button(buyer, 'Pay').click();
  await button(buyer, /^Pay ₹/).click();
  await expect(buyer.getByText('We are booking a lorry.')).toBeVisible();
}

export async function orderShownOn(page: Page) {
  const title = await page.getByRole('heading', { name: /^Order AM-/ }).innerText();
  return { order: title.replace('Order ', ''), url: page.url() };
}
