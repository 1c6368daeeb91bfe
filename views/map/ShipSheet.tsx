import type BottomSheet from '@gorhom/bottom-sheet';
import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import type {Ship} from '../../api/generated';
import {useLayoutSize} from '../../components/map/useLayoutSize';
import {useBackInterceptor} from '../../components/navigation/useBackInterceptor';
import {SCREEN_MARGIN} from '../../theme/theme';
import {createThemedStyles} from '../../theme/useTheme';
import {AddToCruisesButton} from '../ship-detail/AddToCruisesButton';
import {ShipPreview} from '../ship-detail/ShipPreview';
import {ShipSections} from '../ship-detail/ShipSections';
import {MapSheet} from './MapSheet';
import {ShipSheetHeader} from './ShipSheetHeader';

/** At the default text size; the sheet then measures its content. */
export const SHIP_PREVIEW_HEIGHT = 178;
const HANDLE_HEIGHT = 21;

/** The fraction of the way up at which the preview becomes Ship Detail. */
const EXPANSION_THRESHOLD = 0.2;

type Props = {ship: Ship; refreshError: unknown; onClose: () => void};

/** A preview of the ship that drags up into the whole Ship Detail. */
export const ShipSheet = ({ship, refreshError, onClose}: Props) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [previewSize, onPreviewLayout] = useLayoutSize({
    width: 0,
    height: SHIP_PREVIEW_HEIGHT,
  });

  const animatedIndex = useSharedValue(-1);
  useAnimatedReaction(
    () => animatedIndex.value > EXPANSION_THRESHOLD,
    (isAbove, wasAbove) => {
      if (wasAbove !== null && isAbove !== wasAbove) {
        scheduleOnRN(setIsExpanded, isAbove);
      }
    },
  );

  const snapTo = (shouldExpand: boolean) => {
    setIsExpanded(shouldExpand);
    sheetRef.current?.snapToIndex(shouldExpand ? 1 : 0);
  };
  const goBack = () => (isExpanded ? snapTo(false) : onClose());
  useBackInterceptor(true, goBack);

  const header = (
    <ShipSheetHeader ship={ship} isExpanded={isExpanded} onBack={goBack} />
  );
  return (
    <MapSheet
      ref={sheetRef}
      animatedIndex={animatedIndex}
      collapsedHeight={HANDLE_HEIGHT + previewSize.height + insets.bottom}
      onClose={onClose}>
      {isExpanded ? (
        <>
          {header}
          <BottomSheetScrollView
            style={styles.scrollView}
            contentContainerStyle={styles.sections}>
            <ShipSections ship={ship} refreshError={refreshError} />
          </BottomSheetScrollView>
          <View style={[styles.footer, {marginBottom: insets.bottom}]}>
            <AddToCruisesButton shipId={ship.id} />
          </View>
        </>
      ) : (
        <View onLayout={onPreviewLayout}>
          {header}
          <View style={styles.preview}>
            <ShipPreview ship={ship} onExpand={() => snapTo(true)} />
          </View>
        </View>
      )}
    </MapSheet>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  preview: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 14, gap: 13},
  scrollView: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  sections: {padding: SCREEN_MARGIN, gap: 12},
  footer: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10},
}));
