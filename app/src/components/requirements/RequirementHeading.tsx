import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Requirement } from '@/api/requirements';
import { GoodsHeading } from '../orders/GoodsHeading';

export function RequirementHeading({ requirement, aside }: { requirement: Requirement; aside?: ReactNode }) {
  const { t } = useTranslation();
  const { view, qty, location, window_start, window_end, target_price } = requirement;
  return (
    <GoodsHeading
      goods={requirement}
      aside={aside}
      lines={[
        view === 'supplier' && requirement.buyer.legal_name,
        t('requirements.wanted', { qty, district: location.district, window_start, window_end }),
        target_price && t(`requirements.target.${view}`, { target_price }),
      ]}
    />
  );
}
