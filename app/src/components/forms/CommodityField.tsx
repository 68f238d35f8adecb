import { useTranslation } from 'react-i18next';
import { useCommodities } from '@/api/catalogue';
import { useFormats } from '@/hooks/useFormats';
import { type Choice, ChoiceField, type ChoiceProps, MultiChoiceField } from './ChoiceField';
import type { Binding } from './useForm';

function useCommodityChoices(): Choice<string>[] {
  const formats = useFormats();
  return useCommodities().map(({ id, name_en, name_hi, aliases }) => ({
    value: id,
    label: formats.commodity(id),
    aliases: [name_en, name_hi, ...aliases],
  }));
}

/** `any` labels a first choice of none, for a filter. */
export function CommodityField({ any, ...props }: Partial<ChoiceProps> & Binding<string> & { any?: string }) {
  const { t } = useTranslation();
  const choices = useCommodityChoices();
  return (
    <ChoiceField
      label={t('common.commodity')}
      {...props}
      options={any ? [{ value: '', label: any }, ...choices] : choices}
    />
  );
}

export function CommoditiesField(props: ChoiceProps & Binding<string[]>) {
  return <MultiChoiceField {...props} options={useCommodityChoices()} />;
}
