import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SavedDataBanner } from './saved-data-banner';
import { Screen, useContentStyle } from './screen';
import type { ScreenQuery } from './screen-query';
import { useRefreshControl } from './use-refresh-control';

/** Leaves room above the keyboard for a field's error line and the next control. */
const KEYBOARD_CLEARANCE = 96;

type ScrollScreenProps = PropsWithChildren<{
  header?: ReactNode;
  /** The data on screen. Naming any adds pull-to-refresh and the "saved at" banner. */
  queries?: ScreenQuery[];
}>;

/** A screen whose content scrolls and stays above the keyboard. */
export function ScrollScreen({ header, queries = [], children }: ScrollScreenProps): ReactNode {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl();
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={queries.length > 0 ? refreshControl : undefined}
        contentContainerStyle={contentStyle}
      >
        <View className="grow gap-3">
          <SavedDataBanner queries={queries} />
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

/** The last child of a ScrollScreen: its actions, at the bottom edge when the content is short. */
export function ScreenActions({ children }: PropsWithChildren): ReactNode {
  return <View className="grow justify-end gap-2.5 pt-2">{children}</View>;
}
