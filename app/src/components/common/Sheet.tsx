import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { Announcer } from './Announcer';
import { frame } from './frame';
import { IconRow } from './IconRow';
import type { IconName } from './Icon';
import { Overlay, SheetPanel, type SheetProps } from './SheetPanel';

/** Open for as long as it is mounted. `screen` is for a sheet that is itself a route. */
export function Sheet({ screen, ...props }: SheetProps & { screen?: boolean }) {
  const focused = useIsFocused();
  const content = (
    <>
      <SheetPanel {...props} />
      {focused && <Announcer />}
    </>
  );
  if (screen) {
    return (
      <View role="dialog" aria-label={props.title} style={frame.fill}>
        {content}
      </View>
    );
  }
  return (
    focused && (
      <Overlay title={props.title} onClose={props.onClose}>
        {content}
      </Overlay>
    )
  );
}

export interface MenuItem {
  icon: IconName;
  title: string;
  hint?: string;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** The actions behind a "more" button. It closes before it acts. */
export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(({ danger, onPress, ...item }) => (
        <IconRow
          key={item.title}
          {...item}
          tone={danger ? 'error' : 'success'}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
