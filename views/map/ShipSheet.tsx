import type BottomSheet from '@gorhom/bottom-sheet';
import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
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

// Sizes at the default text size; the sheet then measures its content.
const HANDLE_HEIGHT = 21;
const INITIAL_HEADER_SIZE = {width: 0, height: 54};
const INITIAL_PREVIEW_SIZE = {width: 0, height: 124};

/** The fraction of the way up at which the preview becomes Ship Detail. */
const EXPANSION_THRESHOLD = 0.2;

interface Props {
  ship: Ship;
  refreshError: unknown;
  /** Called with the collapsed height, when it or the ship changes. */
  onPreviewShow: (height: number) => void;
  onClose: () => void;
}

/** A preview of the ship that drags up into the whole Ship Detail. */
export const ShipSheet = ({
  ship,
  refreshError,
  onPreviewShow,
  onClose,
}: Props) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [headerSize, onHeaderLayout] = useLayoutSize(INITIAL_HEADER_SIZE);
  const [previewSize, onPreviewLayout] = useLayoutSize(INITIAL_PREVIEW_SIZE);
  const collapsedHeight =
    HANDLE_HEIGHT + headerSize.height + previewSize.height + insets.bottom;

  const reportPreview = useEffectEvent(onPreviewShow);
  useEffect(() => reportPreview(collapsedHeight), [collapsedHeight, ship.id]);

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

  // The header and the preview stay mounted, since a drag may have started on them.
  return (
    <MapSheet
      ref={sheetRef}
      animatedIndex={animatedIndex}
      collapsedHeight={collapsedHeight}
      onClose={onClose}>
      <View onLayout={event => !isExpanded && onHeaderLayout(event)}>
        <ShipSheetHeader ship={ship} isExpanded={isExpanded} onBack={goBack} />
      </View>
      <BottomSheetScrollView style={isExpanded && styles.expanded}>
        <View
          style={[styles.preview, isExpanded && styles.hidden]}
          onLayout={onPreviewLayout}>
          <ShipPreview ship={ship} onExpand={() => snapTo(true)} />
        </View>
        {isExpanded && (
          <View style={styles.sections}>
            <ShipSections ship={ship} refreshError={refreshError} />
          </View>
        )}
      </BottomSheetScrollView>
      {isExpanded && (
        <View style={[styles.footer, {marginBottom: insets.bottom}]}>
          <AddToCruisesButton shipId={ship.id} />
        </View>
      )}
    </MapSheet>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  preview: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 14, gap: 13},
  hidden: {display: 'none'},
  expanded: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  sections: {padding: SCREEN_MARGIN, gap: 12},
  footer: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10},
}));
