import { useTranslation } from 'react-i18next';
import { useWide } from '@/hooks/useWide';
import { useAppNavigation, useParams } from '@/navigation/routes';

/** The desk and the record that the console shows, which its address holds. */
export function useDesk() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const wide = useWide();
  const { desk, id } = useParams<'Console'>() ?? {};
  return {
    id,
    title: desk ? t(`shell.desks.${desk}`) : '',
    open: (recordId: string | undefined, at = desk) =>
      at === desk
        ? navigation.setParams({ id: recordId })
        : navigation.push('Console', { desk: at, id: recordId }),
    close: () => navigation.setParams({ id: undefined }),
    /** Back to the list of queues, which a wide screen always shows. */
    leave: wide
      ? null
      : () => (navigation.canGoBack() ? navigation.goBack() : navigation.setParams({ desk: undefined })),
  };
}
