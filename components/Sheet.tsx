import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useContext, useEffect, useRef, type PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, SCREEN_MARGIN} from '../theme/theme';
import {createThemedStyles} from '../theme/useTheme';
import {commonMessages} from './messages';
import {useBackInterceptor} from './navigation/useBackInterceptor';
import {SetSheetOpenContext} from './SheetHost';
import {Text} from './Text';

// The library's own handle and background announce themselves as sliders with no value.
export const SheetHandle = () => <View style={useStyles().handle} />;

export const SheetBackground = ({style}: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().background]} />
);

const SheetBackdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.4}
    accessibilityLabel={useIntl().formatMessage(commonMessages.close)}
  />
);

interface Props extends PropsWithChildren {
  title?: string;
  onClose: () => void;
}

/** A bottom sheet that is open while it is mounted, and as tall as its content. */
export const Sheet = ({title, onClose, children}: Props) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const setSheetOpen = useContext(SetSheetOpenContext);
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    setSheetOpen(true);
    return () => setSheetOpen(false);
  }, [setSheetOpen]);
  // The library also reports the end of the closing animation that follows an unmount.
  const handleDismiss = () => sheetRef.current && onClose();
  useBackInterceptor(true, onClose);
  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + 24}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      backdropComponent={SheetBackdrop}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + SCREEN_MARGIN},
        ]}>
        {!!title && (
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
        )}
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  handle: {
    width: 38,
    height: 5,
    marginVertical: 8,
    borderRadius: 3,
    alignSelf: 'center',
    backgroundColor: colors.border,
  },
  background: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
    boxShadow: '0 -4px 18px rgba(7, 19, 31, 0.16)',
  },
  content: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, gap: 12},
}));
