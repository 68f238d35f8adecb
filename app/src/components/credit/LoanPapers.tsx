import type { Loan } from '@agri/core/contract/loans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '@/api/files';
import { IconButton, MenuSheet } from '@/components/common';

export function LoanPapers({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const keyFacts = useDownload('GET /loans/:id/key-facts');
  const statement = useDownload('GET /loans/:id/statement');
  const letter = useDownload('GET /loans/:id/closing-letter');
  const params = { id: loan.id };
  return (
    <>
      <IconButton
        icon="document-text-outline"
        label={t('credit.papers.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MenuSheet
          title={t('credit.papers.title')}
          onClose={() => setOpen(false)}
          items={[
            {
              icon: 'reader-outline',
              title: t('credit.papers.keyFacts'),
              onPress: () => keyFacts.download({ params }),
            },
            {
              icon: 'document-text-outline',
              title: t('credit.papers.statementPdf'),
              onPress: () => statement.download({ params }),
            },
            {
              icon: 'grid-outline',
              title: t('credit.papers.statementCsv'),
              onPress: () => statement.download({ params, query: { format: 'csv' } }),
            },
            {
              icon: 'ribbon-outline',
              title: t('credit.papers.closingLetter'),
              hint: loan.actions.closing_letter ? undefined : t('credit.papers.onceRepaid'),
              disabled: !loan.actions.closing_letter,
              onPress: () => letter.download({ params }),
            },
          ]}
        />
      )}
    </>
  );
}
