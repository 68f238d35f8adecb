import type { Read } from '@agri/core/contract/index';
import { refuseField } from '../../../base/refusal';
import type { Shipment } from '../../../base/tables/delivery';
import { checkWeight } from '../shipments/check-weight';
import { arrivedOf } from '../shipments/lorries';

export type Corrections = Read<'POST /ops/orders/:id/weights/preview', 'body'>['shipments'];

/** Each lorry that arrived, as it was recorded and as staff now read its slips. */
export function applyCorrections(lorries: Shipment[], corrections: Corrections) {
  const arrived = arrivedOf(lorries);
  for (const [place, correction] of corrections.entries()) {
    const lorry =
      arrived.find(({ id }) => id === correction.id) ?? refuseField(`shipments.${place}.id`, 'not_a_choice');
    checkWeight(`shipments.${place}.loaded_qty`, correction.loaded_qty, lorry);
    checkWeight(`shipments.${place}.received_qty`, correction.received_qty, lorry);
  }
  return arrived.map((recorded) => ({
    ...recorded,
    ...corrections.find(({ id }) => id === recorded.id),
    recorded,
  }));
}
