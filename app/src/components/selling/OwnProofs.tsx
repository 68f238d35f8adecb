import { MAX_PROOFS } from '@agri/core/rules/lots';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type NewProof,
  type OwnLotDetail,
  type OwnProof,
  useEditLot,
  useRemoveProof,
  useReplaceProof,
} from '@/api/own-lots';
import { announce } from '@/context/announcements';
import { useOnline } from '@/hooks/useOnline';
import {
  Card,
  Chip,
  FileThumb,
  Hint,
  IconButton,
  Notice,
  Row,
  Section,
  Stack,
  SubmitButton,
  Text,
} from '../common';
import { ConfirmSheet } from '../forms';
import { LabTable } from '../lots/LabTable';
import { ProofSheet } from './ProofSheet';

const TONES = { pending: 'waiting', approved: 'success', rejected: 'error' } as const;

interface CardProps {
  proof: OwnProof;
  commodityId: string;
  onReplace: () => void;
  onRemove: () => void;
}

function ProofCard({ proof, commodityId, onReplace, onRemove }: CardProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { status, tested_on } = proof;
  const type = t(`market.proofTypes.${proof.type}`);
  return (
    <Card look="plain" label={type}>
      <Row gap="md">
        <FileThumb file={proof.file} size={48} label={t('lots.proofs.open', { type })} />
        <Stack gap="xs" grow>
          <Text bold>{tested_on ? t('market.lab.title', { tested_on }) : type}</Text>
          <Row wrap gap="xs">
            <Chip dot tone={TONES[status]} label={t(`common.statuses.${status}`)} />
            {proof.old && <Chip tone="waiting" icon="time-outline" label={t('market.lab.old')} />}
          </Row>
        </Stack>
        <IconButton
          icon="trash-outline"
          ink="secondary"
          label={t('lots.form.removePaper', { type })}
          disabled={!online}
          onPress={onRemove}
        />
      </Row>
      {status === 'rejected' && (
        <Notice tone="error" text={t('lots.proofs.rejectedFor', { reason: proof.rejection_reason })} />
      )}
      {proof.type === 'lab_report' && <LabTable values={proof.params} commodityId={commodityId} />}
      {(status === 'rejected' || proof.old) && (
        <SubmitButton small look="outline" label={t('lots.proofs.replace')} onPress={onReplace} />
      )}
    </Card>
  );
}

type Task = { step: 'add'; proof?: never } | { step: 'replace' | 'remove'; proof: OwnProof };

/** Every proof of the lot with its status, the rejected ones first. */
export function OwnProofs({ lot }: { lot: OwnLotDetail }) {
  const { t } = useTranslation();
  const edit = useEditLot();
  const replace = useReplaceProof();
  const remove = useRemoveProof();
  const [task, setTask] = useState<Task | null>(null);
  const close = () => setTask(null);
  const rejected = lot.proofs.filter(({ status }) => status === 'rejected');
  const params = { id: lot.id };

  async function save(proofs: NewProof[]) {
    const [first] = proofs;
    if (task?.proof && first) await replace.send({ params, body: { ...first, replaces: task.proof.id } });
    else await edit.send({ params, body: { proofs } });
    announce(t(lot.status === 'draft' ? 'common.saved' : 'lots.proofs.sent'));
  }

  return (
    <Section title={t('lots.proofs.title')}>
      {!lot.proofs.length && <Hint>{t('lots.proofs.none')}</Hint>}
      {[...new Set([...rejected, ...lot.proofs])].map((proof) => (
        <ProofCard
          key={proof.id}
          proof={proof}
          commodityId={lot.commodity_id}
          onReplace={() => setTask({ step: 'replace', proof })}
          onRemove={() => setTask({ step: 'remove', proof })}
        />
      ))}
      <SubmitButton
        small
        look="outline"
        icon="add"
        label={t('lots.proofs.add')}
        blocked={lot.actions.add_proof?.blocked}
        onPress={() => setTask({ step: 'add' })}
      />
      {task && task.step !== 'remove' && (
        <ProofSheet
          title={t(task.proof ? 'lots.proofs.replacing' : 'lots.proofs.add')}
          commodityId={lot.commodity_id}
          room={task.proof ? 1 : MAX_PROOFS - lot.proofs.length}
          type={task.proof?.type}
          onSave={save}
          onClose={close}
        />
      )}
      {task?.step === 'remove' && (
        <ConfirmSheet
          danger
          title={t('lots.proofs.removeTitle')}
          text={t('lots.proofs.removeText')}
          confirmLabel={t('common.remove')}
          onConfirm={() => remove.send({ params: { id: task.proof.id } })}
          onClose={close}
        />
      )}
    </Section>
  );
}
