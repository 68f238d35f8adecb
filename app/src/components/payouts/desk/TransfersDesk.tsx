import { reference } from '@agri/core/rules/references';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TransferStage, useDeskTransfers } from '@/api/transfers';
import { useFormats } from '@/hooks/useFormats';
import { FilterChips, Stack } from '../../common';
import { QueueCard, QueueDesk } from '../../ops';
import { TransferChip } from './TransferChip';
import { TransferReview } from './TransferReview';

interface Props {
  stages: [TransferStage, ...TransferStage[]];
  tools?: (showStage: (stage: TransferStage) => void) => ReactNode;
}

/** Money in and money out are worked in the same way, through their own stages. */
export function TransfersDesk({ stages, tools }: Props) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const [stage, setStage] = useState(stages[0]);
  const options = stages.map((value) => ({ value, label: t(`transfers.desk.stages.${value}`) }));
  return (
    <QueueDesk
      query={useDeskTransfers(stage)}
      header={
        <Stack>
          {tools?.(setStage)}
          <FilterChips
            label={t('transfers.desk.stage')}
            options={options}
            value={stage}
            onChange={setStage}
          />
        </Stack>
      }
      renderItem={(transfer) => (
        <QueueCard
          id={transfer.id}
          title={transfer.business_name}
          subtitle={`${reference('transfer', transfer.number)} · ${t(`transfers.desk.purposes.${transfer.purpose}`)}`}
          since={transfer.status === 'created' ? transfer.created_at : null}
          figure={rupees(transfer.amount)}
          chip={<TransferChip transfer={transfer} />}
        />
      )}
      renderDetail={(id) => <TransferReview id={id} />}
    />
  );
}
