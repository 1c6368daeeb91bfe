import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {createContext, useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

export const SetSheetOpenContext = createContext<(isOpen: boolean) => void>(
  () => {},
);

/** Draws a screen's `Sheet` above it, and meanwhile hides the screen from VoiceOver and TalkBack. */
export const SheetHost = ({children}: PropsWithChildren) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <BottomSheetModalProvider>
      <SetSheetOpenContext value={setIsSheetOpen}>
        <View
          collapsable={false}
          accessibilityElementsHidden={isSheetOpen}
          importantForAccessibility={
            isSheetOpen ? 'no-hide-descendants' : 'auto'
          }
          style={styles.fill}>
          {children}
        </View>
      </SetSheetOpenContext>
    </BottomSheetModalProvider>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});
