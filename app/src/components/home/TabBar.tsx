import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, radius, space, tightText } from '@/constants/theme';
import type { TabParams } from '@/navigation/routes';
import { Hint, Icon, Touchable } from '../common';
import { frame } from '../common/frame';

const ICONS = {
  Market: 'storefront',
  Orders: 'cube',
  Finance: 'wallet',
  Support: 'chatbubbles',
  Profile: 'person',
} as const;

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  if (useKeyboardShown()) return null;
  return (
    <View style={styles.bar}>
      <View role="tablist" style={[frame.column, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const active = index === state.index;
          const ink = active ? 'white' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name, route.params)}
              style={[styles.tab, active && styles.active]}
            >
              <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={22} ink={ink} />
              <Hint bold={active} ink={ink} numberOfLines={1} adjustsFontSizeToFit {...tightText}>
                {t(`shell.tabs.${name}`)}
              </Hint>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.page },
  tabs: { flexDirection: 'row', padding: space.sm },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.lg,
  },
  active: { backgroundColor: colors.action },
});
