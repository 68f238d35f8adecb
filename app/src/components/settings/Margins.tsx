import { shortDecimal } from '@agri/core/rules/decimal';
import { standingMarginRule } from '@agri/core/rules/lots';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemOf } from '@/api/reads';
import { useStandingMargins } from '@/api/settings';
import { useWrite } from '@/api/writes';
import { useFormats } from '@/hooks/useFormats';
import { Card, Loaded, SearchField, Text } from '../common';
import { FormSheet, NumberField, useForm } from '../forms';
import { SettingRow } from './SettingRow';
import { useSaved } from './useSaved';

type Margin = ItemOf<'GET /ops/margins'>;

function MarginSheet({ margin: { id, margin_pct }, onClose }: { margin: Margin; onClose: () => void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const save = useWrite('PUT /ops/margins/:id');
  const saved = useSaved(onClose);
  const form = useForm({
    initial: { margin_pct: shortDecimal(margin_pct) },
    rules: { margin_pct: standingMarginRule },
    onSubmit: (body) => save.send({ params: { id }, body }).then(saved),
  });
  return (
    <FormSheet title={formats.commodity(id)} submitLabel={t('common.save')} form={form} onClose={onClose}>
      <NumberField
        unit="%"
        label={t('settings.margins.margin')}
        hint={t('settings.margins.waiver')}
        {...form.field('margin_pct')}
      />
    </FormSheet>
  );
}

export function Margins() {
  const { t } = useTranslation();
  const formats = useFormats();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<Margin | null>(null);
  const wanted = ({ id }: Margin) =>
    `${id} ${formats.commodity(id)}`.toLowerCase().includes(search.trim().toLowerCase());
  return (
    <>
      <Text ink="secondary">{t('settings.margins.about')}</Text>
      <SearchField label={t('common.commodity')} value={search} onChange={setSearch} />
      <Loaded query={useStandingMargins()}>
        {({ items }) => (
          <Card look="plain">
            {!items.some(wanted) && <Text ink="secondary">{t('common.noMatch')}</Text>}
            {items.filter(wanted).map((margin) => (
              <SettingRow
                key={margin.id}
                label={formats.commodity(margin.id)}
                value={formats.percent(margin.margin_pct)}
                onPress={() => setEditing(margin)}
              />
            ))}
          </Card>
        )}
      </Loaded>
      {editing && <MarginSheet margin={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
