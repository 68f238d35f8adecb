import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseRequirement } from '@/api/requirements';
import { useOnline } from '@/hooks/useOnline';
import { useAppNavigation } from '@/navigation/routes';
import { IconButton, MenuSheet } from '../common';
import { ConfirmSheet } from '../forms';

export function RequirementMenu({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const disabled = !useOnline();
  const closeRequirement = useCloseRequirement();
  const [menu, setMenu] = useState(false);
  const [closing, setClosing] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={() => setMenu(true)} />
      {menu && (
        <MenuSheet
          title={t('common.moreActions')}
          onClose={() => setMenu(false)}
          items={[
            {
              icon: 'create-outline',
              title: t('requirements.edit'),
              disabled,
              onPress: () => navigation.navigate('RequirementForm', { id }),
            },
            {
              icon: 'close-circle-outline',
              title: t('requirements.close'),
              danger: true,
              disabled,
              onPress: () => setClosing(true),
            },
          ]}
        />
      )}
      {closing && (
        <ConfirmSheet
          danger
          title={t('requirements.close')}
          text={t('requirements.closeHint')}
          confirmLabel={t('requirements.close')}
          onConfirm={() =>
            closeRequirement.send({ params: { id } }).then(() => navigation.popTo('Requirements'))
          }
          onClose={() => setClosing(false)}
        />
      )}
    </>
  );
}
