import {
  addressLineRule,
  districtRule,
  pinRule,
  type Place,
  STATE_CODES,
  type StateCode,
} from '@agri/core/rules/places';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { Row, Stack } from '../common/Layout';
import { type Choice, ChoiceField, type ChoiceProps } from './ChoiceField';
import { FieldError } from './Field';
import { chosen } from './rules';
import { TextField } from './TextField';
import type { Binding } from './useForm';

/** An address while it is being typed. */
export type TypedPlace = Omit<Place, 'state'> & { state: StateCode | '' };

export const NO_PLACE: TypedPlace = { line: '', district: '', state: '', pin: '' };

export function toPlace({ state, ...rest }: TypedPlace): Place | undefined {
  return state ? { ...rest, state } : undefined;
}

export function placeOfBusiness(business: {
  address_line: string;
  district: string;
  state: StateCode | null;
  pin: string | null;
}): TypedPlace {
  return {
    line: business.address_line,
    district: business.district,
    state: business.state ?? '',
    pin: business.pin ?? '',
  };
}

export function placeRules(name: string) {
  return {
    [`${name}.line`]: addressLineRule,
    [`${name}.district`]: districtRule,
    [`${name}.state`]: chosen,
    [`${name}.pin`]: pinRule,
  };
}

/** `any` labels a first choice of none, for a filter. */
export function StateField({
  any,
  ...props
}: Partial<ChoiceProps> & Binding<StateCode | ''> & { any?: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const states: Choice<StateCode | ''>[] = STATE_CODES.map((value) => ({
    value,
    label: formats.state(value),
  }));
  states.sort((one, other) => one.label.localeCompare(other.label));
  return (
    <ChoiceField
      label={t('common.state')}
      {...props}
      options={any ? [{ value: '', label: any }, ...states] : states}
    />
  );
}

/** `label` names the first line, such as "Pickup address". */
export function PlaceField({
  label,
  value,
  onChange,
  part,
  error,
}: Binding<TypedPlace> & { label?: string }) {
  const { t } = useTranslation();
  const bind = <Name extends keyof TypedPlace>(name: Name) => ({
    ...part?.(name),
    value: value[name],
    onChange: (typed: TypedPlace[Name]) => onChange({ ...value, [name]: typed }),
  });
  return (
    <Stack>
      <TextField label={label ?? t('common.address')} autoComplete="street-address" {...bind('line')} />
      <Row align="flex-start">
        <TextField grow label={t('common.district')} {...bind('district')} />
        <TextField
          grow
          label={t('common.pin')}
          inputMode="numeric"
          autoComplete="postal-code"
          {...bind('pin')}
        />
      </Row>
      <StateField {...bind('state')} />
      <FieldError error={error} />
    </Stack>
  );
}
