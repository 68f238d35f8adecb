import { INDIA } from '@agri/core/rules/businesses';
import type { Place } from '@agri/core/rules/places';
import { useTranslation } from 'react-i18next';
import { usePorts } from '@/api/orders';
import { useBusiness } from '@/context/session';
import { ChoiceSheet, FormSheet, PlaceField, placeOfBusiness, placeRules, toPlace, useForm } from '../forms';

interface Props {
  place: Place | undefined;
  onChoose: (place: Place | undefined) => void;
  onClose: () => void;
}

/** Where the server delivers unless told otherwise. */
export function useUsualPlace(): Place | undefined {
  const business = useBusiness();
  const ports = usePorts(business.country !== INDIA).data?.items;
  return toPlace(placeOfBusiness(business)) ?? ports?.[0];
}

/** An address in India, or for an overseas buyer one of the listed ports. */
export function DeliveryPlaceSheet({ place, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const business = useBusiness();
  const overseas = business.country !== INDIA;
  const ports = usePorts(overseas).data?.items ?? [];
  function choose(chosen: Place | undefined) {
    onChoose(chosen);
    onClose();
  }
  const form = useForm({
    initial: { location: place ?? placeOfBusiness(business) },
    rules: placeRules('location'),
    onSubmit: ({ location }) => choose(toPlace(location)),
  });
  if (overseas) {
    const options = ports.map((port) => ({
      value: port.line,
      label: port.line,
      hint: t('common.place', { district: port.district, state: port.state }),
    }));
    return (
      <ChoiceSheet
        title={t('market.deliverTo')}
        options={options}
        selected={place ? [place.line] : []}
        onPick={(line) => choose(ports.find((port) => port.line === line))}
        onClose={onClose}
      />
    );
  }
  return (
    <FormSheet title={t('market.deliverTo')} form={form} submitLabel={t('common.done')} onClose={onClose}>
      <PlaceField {...form.field('location')} />
    </FormSheet>
  );
}
