import { implausibleWeight } from '@agri/core/rules/delivery/lorries';
import type { Kilograms } from '@agri/core/rules/weight';
import { refuseField } from '../../../base/refusal';
import type { Shipment } from '../../../base/tables/delivery';

export function checkWeight(field: string, weight: Kilograms, lorry: Shipment): void {
  const doubt = implausibleWeight(weight, lorry.qty);
  if (doubt) refuseField(field, doubt.problem, doubt.params);
}
