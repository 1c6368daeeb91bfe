import BottomSheet, {type BottomSheetProps} from '@gorhom/bottom-sheet';
import {createContext, useContext, useEffect, type Ref} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SheetBackground, SheetHandle} from '../../components/Sheet';

type Props = BottomSheetProps & {
  ref?: Ref<BottomSheet>;
  collapsedHeight: number;
};

export const SetSheetHeightContext = createContext<(height: number) => void>(
  () => {},
);

/** A sheet with no backdrop, so that the map stays usable. It drags up to full height. */
export const MapSheet = ({collapsedHeight, ...props}: Props) => {
  const setSheetHeight = useContext(SetSheetHeightContext);
  useEffect(() => {
    setSheetHeight(collapsedHeight);
    return () => setSheetHeight(0);
  }, [collapsedHeight, setSheetHeight]);
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={useSafeAreaInsets().top}
      snapPoints={[collapsedHeight, '100%']}
      enableDynamicSizing={false}
      enablePanDownToClose
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      {...props}
    />
  );
};
