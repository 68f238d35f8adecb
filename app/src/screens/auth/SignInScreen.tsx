import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsDemo } from '@/api/home';
import { CodeStep } from '@/components/auth/CodeStep';
import { PhoneStep, type SentCode } from '@/components/auth/PhoneStep';
import { SignInFrame } from '@/components/auth/SignInFrame';
import { Personas } from '@/components/demo/Personas';

export default function SignInScreen() {
  const { t } = useTranslation();
  const demo = useIsDemo();
  const [sends, setSends] = useState<SentCode[]>([]);
  const [changing, setChanging] = useState(false);
  const sent = sends.at(-1);
  const onSent = (next: SentCode) => {
    setSends([...sends, next]);
    setChanging(false);
  };
  return (
    <SignInFrame>
      {sent && !changing ? (
        <CodeStep key={sends.length} sent={sent} onResent={onSent} onChangePhone={() => setChanging(true)} />
      ) : (
        <>
          <PhoneStep lastPhone={sent?.phone.replace(/^\+91/, '') ?? ''} onSent={onSent} />
          {demo && <Personas title={t('demo.tryAs')} />}
        </>
      )}
    </SignInFrame>
  );
}
