import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { InputFrame } from '../common/InputBox';
import { SearchField } from '../common/SearchField';
import type { Option } from '../common/Segments';
import { Sheet } from '../common/Sheet';
import { EmptyState } from '../common/States';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Checkbox } from './Checkbox';
import { Field, type FieldProps } from './Field';
import type { Binding } from './useForm';

export interface Choice<Value> extends Option<Value> {
  hint?: string;
  /** Other words that find it. */
  aliases?: readonly string[];
}

const SEARCHABLE_FROM = 10;

interface SheetProps<Value> {
  title: string;
  options: readonly Choice<Value>[];
  selected: readonly Value[];
  onPick: (value: Value) => void;
  onClose: () => void;
  /** Stays open, with tick boxes. */
  many?: boolean;
}

export function ChoiceSheet<Value extends string>({
  title,
  options,
  selected,
  onPick,
  onClose,
  many,
}: SheetProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const searchable = options.length >= SEARCHABLE_FROM;
  const wanted = search.trim().toLowerCase();
  const found = options.filter(({ label, aliases = [] }) =>
    [label, ...aliases].some((word) => word.toLowerCase().includes(wanted)),
  );
  const pick = (value: Value) => {
    onPick(value);
    if (!many) onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      tall={searchable}
      header={searchable && <SearchField label={t('common.search')} value={search} onChange={setSearch} />}
      footer={many && <Button label={t('common.done')} onPress={onClose} />}
    >
      <View role={many ? 'group' : 'radiogroup'} aria-label={title}>
        {found.map(({ value, label, hint }) => (
          <Checkbox
            key={value}
            radio={!many}
            label={label}
            hint={hint}
            value={selected.includes(value)}
            onChange={() => pick(value)}
          />
        ))}
      </View>
      {!found.length && <EmptyState icon="search-outline" tone="neutral" title={t('common.noMatch')} />}
    </Sheet>
  );
}

export interface ChoiceProps extends FieldProps {
  placeholder?: string;
  disabled?: boolean;
}

function Chooser<Value extends string>({
  placeholder,
  disabled,
  options,
  selected,
  onPick,
  many,
  ...field
}: ChoiceProps & Omit<SheetProps<Value>, 'title' | 'onClose'>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = options.flatMap(({ value, label }) => (selected.includes(value) ? [label] : [])).join(', ');
  const show = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <Field {...field}>
      <Touchable
        aria-label={shown ? `${field.label}: ${shown}` : field.label}
        disabled={disabled}
        onPress={show}
      >
        <InputFrame invalid={!!field.error} locked={disabled}>
          <Text size="lead" ink={shown ? 'text' : 'secondary'} grow numberOfLines={many ? 3 : 2}>
            {shown || (placeholder ?? t('common.choose'))}
          </Text>
          <Icon name="chevron-down" size={18} ink="secondary" />
        </InputFrame>
      </Touchable>
      {open && (
        <ChoiceSheet
          title={field.label}
          {...{ options, selected, onPick, many }}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

export function ChoiceField<Value extends string>(
  props: ChoiceProps & Binding<Value> & { options: readonly Choice<NoInfer<Value>>[] },
) {
  return <Chooser {...props} selected={[props.value]} onPick={props.onChange} />;
}

export function MultiChoiceField<Value extends string>(
  props: ChoiceProps & Binding<Value[]> & { options: readonly Choice<NoInfer<Value>>[] },
) {
  const { value: selected, onChange } = props;
  const toggle = (value: Value) =>
    onChange(selected.includes(value) ? selected.filter((other) => other !== value) : [...selected, value]);
  return <Chooser {...props} many selected={selected} onPick={toggle} />;
}
