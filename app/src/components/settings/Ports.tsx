import type { Place } from '@agri/core/rules/places';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '@/api/settings';
import { useWrite } from '@/api/writes';
import { useFormats } from '@/hooks/useFormats';
import { Card, PlusCard, SubmitButton, Text } from '../common';
import { FormSheet, NO_PLACE, PlaceField, placeRules, toPlace, useForm } from '../forms';
import { SettingRow } from './SettingRow';
import { useSaved } from './useSaved';

/** Edits the port at `position`. One past the end adds a port. */
function PortSheet({ ports, position, onClose }: { ports: Place[]; position: number; onClose: () => void }) {
  const { t } = useTranslation();
  const save = useWrite('PUT /ops/settings/ports');
  const saved = useSaved(onClose);
  const existing = ports[position];
  const form = useForm({
    initial: { port: existing ?? NO_PLACE },
    rules: placeRules('port'),
    onSubmit: (values, intent) => {
      const port = toPlace(values.port);
      const kept = port && intent !== 'remove' ? [port] : [];
      return save
        .send({ body: { ports: [...ports.slice(0, position), ...kept, ...ports.slice(position + 1)] } })
        .then(saved);
    },
  });
  return (
    <FormSheet
      title={existing?.line ?? t('settings.ports.add')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
      secondary={
        existing && (
          <SubmitButton look="danger" label={t('common.remove')} onPress={() => form.submit('remove')} />
        )
      }
    >
      <PlaceField label={t('settings.ports.name')} {...form.field('port')} />
    </FormSheet>
  );
}

export function Ports({ ports }: Settings) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [editing, setEditing] = useState<number | null>(null);
  return (
    <>
      <Text ink="secondary">{t('settings.ports.about')}</Text>
      <PlusCard
        title={t('settings.ports.add')}
        hint={t('settings.ports.addHint')}
        onPress={() => setEditing(ports.length)}
      />
      {ports.length > 0 && (
        <Card look="plain">
          {ports.map((port, position) => (
            <SettingRow
              key={position}
              label={port.line}
              value={formats.state(port.state)}
              onPress={() => setEditing(position)}
            />
          ))}
        </Card>
      )}
      {editing !== null && <PortSheet ports={ports} position={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
