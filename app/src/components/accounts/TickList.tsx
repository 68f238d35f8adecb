import { Stack } from '../common';
import { type Binding, Checkbox, Field } from '../forms';

interface Props<Value> extends Binding<Value[]> {
  label: string;
  options: { value: Value; label: string; hint?: string }[];
}

/** A few choices, all in view, of which any can be ticked. */
export function TickList<Value extends string>({
  label,
  options,
  value: ticked,
  onChange,
  error,
}: Props<Value>) {
  const tick = (changed: Value, on: boolean) =>
    onChange(
      options.map(({ value }) => value).filter((value) => (value === changed ? on : ticked.includes(value))),
    );
  return (
    <Field label={label} error={error}>
      <Stack gap="xs" role="group" aria-label={label}>
        {options.map(({ value, ...words }) => (
          <Checkbox
            key={value}
            {...words}
            value={ticked.includes(value)}
            onChange={(on) => tick(value, on)}
          />
        ))}
      </Stack>
    </Field>
  );
}
