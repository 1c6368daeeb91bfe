import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii} from '../../theme/theme';
import {OceanScene, SEA_COLOR} from '../OceanScene';
import {Touchable} from '../Touchable';

const PADDING = 18;

interface Props extends PropsWithChildren {
  /** Drawn on the sea, which extends downwards to fit it. */
  footer: ReactNode;
  /** Without rounded corners, for a shared image. */
  isSquare?: boolean;
  onPress?: () => void;
}

/** The ocean scene as a card. `children` are drawn on the sky, which extends upwards to fit them. */
export const HeroCard = ({footer, isSquare, onPress, children}: Props) => {
  const content = (
    <>
      <View>
        <OceanScene />
        <View style={styles.sky}>{children}</View>
        <View style={styles.shipClearance} />
      </View>
      <View style={styles.footer}>{footer}</View>
    </>
  );
  return onPress ? (
    <Touchable style={styles.card} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={[styles.card, isSquare && styles.square]}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: SEA_COLOR,
  },
  square: {borderRadius: 0},
  sky: {minHeight: 122, paddingTop: 16, paddingHorizontal: PADDING},
  shipClearance: {width: '100%', aspectRatio: 3.8},
  footer: {
    marginTop: -28,
    paddingHorizontal: PADDING,
    paddingBottom: 13,
    gap: 8,
  },
});
