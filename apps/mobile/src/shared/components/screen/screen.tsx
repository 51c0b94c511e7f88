import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/shared/theme/theme';

const CONTENT_GAP = 12;

/** True inside the tabs, where content must scroll clear of the floating tab bar. */
export const HasTabBarContext = createContext(false);

/** The frame of every screen. Most screens use it through ScrollScreen or ListScreen. */
export function Screen({ header, children }: PropsWithChildren<{ header?: ReactNode }>): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {header}
      {children}
    </View>
  );
}

/** The space that the home bar needs, or a small margin on a phone without one. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, CONTENT_GAP);
}

export function useContentStyle(): ViewStyle {
  const tabBarHeight = use(HasTabBarContext) ? sizes.tabBar : 0;
  return {
    flexGrow: 1,
    paddingTop: CONTENT_GAP / 2,
    paddingHorizontal: sizes.gutter,
    paddingBottom: useBottomInset() + tabBarHeight + CONTENT_GAP,
  };
}
