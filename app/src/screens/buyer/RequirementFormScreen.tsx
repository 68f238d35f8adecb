import { useTranslation } from 'react-i18next';
import { useRequirement } from '@/api/requirements';
import { Loaded, Sheet } from '@/components/common';
import { RequirementForm } from '@/components/requirements/RequirementForm';
import { useAppNavigation, useParams } from '@/navigation/routes';

function EditRequirement({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useRequirement(id);
  if (query.data?.view === 'buyer') return <RequirementForm posted={query.data} />;
  return (
    <Sheet screen title={t('requirements.edit')} onClose={navigation.goBack}>
      <Loaded query={query}>{() => null}</Loaded>
    </Sheet>
  );
}

export default function RequirementFormScreen() {
  const id = useParams<'RequirementForm'>()?.id;
  return id ? <EditRequirement id={id} /> : <RequirementForm />;
}
