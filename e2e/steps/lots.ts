import type { Page } from '@playwright/test';
import { expect } from '../harness';
import { confirm, fill, pick } from './controls';

interface Lot {
  commodity: string;
  quintals: string;
  price: string;
}

/** From My Lots, opens the form and types its four inputs. */
export async function describeLot(supplier: Page, { commodity, quintals, price }: Lot) {
  await supplier.getByRole('button', { name: 'List a new lot' }).click();
  await pick(supplier, 'Commodity', commodity);
  await pick(supplier, 'Grade', 'Grade A');
  await fill(supplier, { Quantity: quintals, 'Your ask price': price });
}

export async function listLot(supplier: Page, lot: Lot) {
  await describeLot(supplier, lot);
  await confirm(supplier, 'Publish lot');
  await expect(supplier.getByText(/^Lot L-\d+ is live$/)).toBeVisible();
}
