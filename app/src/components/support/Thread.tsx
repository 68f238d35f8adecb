import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ChatMessage } from '@/api/support';
import { colors, radius, space } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { Hint, Loaded, type Paged, ShowMore, Text } from '../common';
import { frame } from '../common/frame';

interface Props {
  messages: Paged<ChatMessage>;
  /** Set when staff are reading, so that the user's side bears the business's name. */
  asker?: string;
  opening?: ReactNode;
  closing?: ReactNode;
}

function Bubble({ message: { sender, text, created_at }, asker }: { message: ChatMessage; asker?: string }) {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const own = sender === (asker ? 'agent' : 'user');
  return (
    <View style={[styles.bubble, own && styles.own]}>
      <Hint>{`${(sender === 'user' && asker) || t(`support.senders.${sender}`)} · ${moment(created_at)}`}</Hint>
      <Text selectable>{text}</Text>
    </View>
  );
}

export function Thread({ messages, asker, opening, closing }: Props) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef<string>(undefined);

  // Only a new message moves the view. Loading older ones leaves the reader where they are.
  function followNewest(id: string | undefined) {
    if (scrolledTo.current !== id) scroller.current?.scrollToEnd({ animated: false });
    scrolledTo.current = id;
  }

  return (
    <Loaded query={messages}>
      {(newestFirst) => (
        <ScrollView
          ref={scroller}
          role="region"
          aria-label={t('support.thread')}
          tabIndex={0}
          style={frame.fill}
          contentContainerStyle={[frame.column, frame.content]}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={() => followNewest(newestFirst[0]?.id)}
        >
          {messages.hasMore ? <ShowMore query={messages} /> : opening}
          {[...newestFirst].reverse().map((message) => (
            <Bubble key={message.id} message={message} asker={asker} />
          ))}
          {closing}
        </ScrollView>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.track,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.actionTint },
});
