import type { Application } from '@/api/underwriting';
import { QueueCard } from '@/components/ops';
import { useFormats } from '@/hooks/useFormats';
import { DecisionChip } from '../ApplicationCard';
import { BandChip } from '../ScoreParts';

interface Props {
  item: Pick<Application, 'id' | 'status' | 'created_at' | 'decided_at'> & {
    legal_name: string;
    score: number | null;
  };
  subtitle: string;
  amount: string;
}

export function WaitingCard({ item, subtitle, amount }: Props) {
  const { rupees } = useFormats();
  return (
    <QueueCard
      id={item.id}
      title={item.legal_name}
      subtitle={subtitle}
      since={item.decided_at ? null : item.created_at}
      figure={rupees(amount)}
      chip={
        item.status === 'waiting' ? (
          <BandChip withScore score={item.score} />
        ) : (
          <DecisionChip status={item.status} />
        )
      }
    />
  );
}
