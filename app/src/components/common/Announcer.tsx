import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { sizes } from '@/constants/theme';
import { announcement, verificationPromptShown } from '@/context/announcements';
import { createStore, useStore } from '@/context/store';
import { frame } from './frame';
import { VerificationPrompt } from './VerificationPrompt';

const announcers = createStore<string[]>([]);

/** Shows the snackbar and the verification prompt. Every sheet has one, and only the topmost speaks. */
export function Announcer() {
  const id = useId();
  const topmost = useStore(announcers).at(-1) === id;
  const message = useStore(announcement);
  const prompting = useStore(verificationPromptShown);
  useEffect(() => {
    announcers.set([...announcers.get(), id]);
    return () => announcers.set(announcers.get().filter((other) => other !== id));
  }, [id]);

  if (!topmost) return null;
  if (prompting) return <VerificationPrompt onClose={() => verificationPromptShown.set(false)} />;
  return (
    message && (
      <Snackbar
        key={message.text}
        visible
        duration={4000}
        onDismiss={() => announcement.set(null)}
        pointerEvents="none"
        wrapperStyle={[frame.column, styles.aboveBars]}
      >
        {message.text}
      </Snackbar>
    )
  );
}

const styles = StyleSheet.create({ aboveBars: { bottom: sizes.tabBar } });
