import { type Hundredths, parseDecimal, shortDecimal } from '@agri/core/rules/decimal';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { IconButton } from '../common/Button';
import { InputBox } from '../common/InputBox';
import { Row, Stack } from '../common/Layout';
import { Hint, Text } from '../common/Text';
import { Field, type FieldProps } from './Field';
import type { Binding } from './useForm';

type InputOptions = Pick<
  TextInputProps,
  | 'placeholder'
  | 'multiline'
  | 'maxLength'
  | 'inputMode'
  | 'autoComplete'
  | 'autoFocus'
  | 'readOnly'
  | 'onSubmitEditing'
>;

interface Props extends FieldProps, Binding<string>, InputOptions {
  prefix?: string;
  unit?: string;
  /** An identifier such as a GSTIN: capitals, and no spelling correction. */
  code?: boolean;
}

function Input({ label, value, onChange, onBlur, error, prefix, unit, code, ...options }: Props) {
  const { placeholder, multiline, maxLength, inputMode, autoComplete, autoFocus, readOnly, onSubmitEditing } =
    options;
  return (
    <InputBox
      {...{
        placeholder,
        multiline,
        maxLength,
        inputMode,
        autoComplete,
        autoFocus,
        readOnly,
        onSubmitEditing,
      }}
      aria-label={label}
      value={value}
      onChangeText={onChange}
      onBlur={() => onBlur?.()}
      invalid={!!error}
      autoCapitalize={code ? 'characters' : 'sentences'}
      autoCorrect={!code}
      before={prefix ? <Text size="lead">{prefix}</Text> : null}
      after={unit ? <Hint>{unit}</Hint> : null}
    />
  );
}

export function TextField(props: Props) {
  return (
    <Field {...props}>
      <Input {...props} />
    </Field>
  );
}

export function NumberField(props: Props) {
  return <TextField inputMode="decimal" {...props} />;
}

export function RupeesField(props: Props) {
  return <NumberField prefix="₹" {...props} />;
}

/** A number between minus and plus buttons. */
export function StepperField({
  step,
  min,
  max,
  ...props
}: Props & Record<'step' | 'min' | 'max', Hundredths>) {
  const { t } = useTranslation();
  const current = parseDecimal(props.value) ?? 0;
  const move = (by: Hundredths) => props.onChange(shortDecimal(Math.min(max, Math.max(min, current + by))));
  return (
    <Field {...props}>
      <Row>
        <IconButton
          outlined
          icon="remove"
          label={t('common.less')}
          disabled={current <= min}
          onPress={() => move(-step)}
        />
        <Stack grow>
          <Input inputMode="decimal" {...props} />
        </Stack>
        <IconButton
          outlined
          icon="add"
          label={t('common.more')}
          disabled={current >= max}
          onPress={() => move(step)}
        />
      </Row>
    </Field>
  );
}
