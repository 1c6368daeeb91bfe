import BottomSheet, {type BottomSheetProps} from '@gorhom/bottom-sheet';
import type {Ref} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SheetBackground, SheetHandle} from '../../components/Sheet';

type Props = BottomSheetProps & {
  ref?: Ref<BottomSheet>;
  collapsedHeight: number;
};

/** A sheet with no backdrop, so that the map stays usable. It drags up to full height. */
export const MapSheet = ({collapsedHeight, ...props}: Props) => (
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
