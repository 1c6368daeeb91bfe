import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

/** The colours at the scene's top and bottom edges, for surfaces that continue it. */
export const SKY_COLOR = '#0A2F5C';
export const SEA_COLOR = '#0A3F73';

const SCENE_WIDTH = 358;
const SCENE_HEIGHT = 214;

const getWavePath = (x: number, y: number, amplitude: number): string =>
  `M${x} ${y}${`q30 -${amplitude} 60 0t60 0`.repeat(5)}V${SCENE_HEIGHT + 1}H${x}z`;

const CruiseShip = () => (
  <>
    <Path d="M58 6h16l4 14H56z" fill="#FF7A59" />
    <Path d="M58 6h16l1 4H57.5z" fill="#0B1F33" />
    <Path d="M132 8h2v12h-2zM36 20h104l8 9H32z" fill="#FFFFFF" />
    <Path d="M22 29h134l10 10H18z" fill="#EEF4F9" />
    <Path d="M12 39h160l8 11H9z" fill="#FFFFFF" />
    <Path
      d="M40 25h98M26 34.5h130M17 44.5h154"
      stroke="#6FA3CC"
      strokeWidth={2.4}
      strokeDasharray="4 2.5"
    />
    <Path d="M2 50h202l-22 24H10z" fill="#0B2A4A" />
    <Path d="M2 50h202l-5 5.5H4z" fill="#FFFFFF" />
    <Path
      d="M22 62h150"
      stroke="#9CC4E4"
      strokeWidth={2.6}
      strokeLinecap="round"
      strokeDasharray="0 8"
    />
  </>
);

const LAYOUTS = {
  corner: {ship: 'translate(179 111.4) scale(0.8)', sun: {cx: 315, r: 25.7}},
  centred: {ship: 'translate(62 91) scale(1.12)', sun: {cx: 286, r: 42}},
};

/** The sun, the sea and the ship, as children of an `Svg`. */
export const Seascape = ({layout}: {layout: keyof typeof LAYOUTS}) => {
  const {ship, sun} = LAYOUTS[layout];
  return (
    <>
      <Circle {...sun} cy={115.6} fill="#FFE2B8" opacity={0.92} />
      <Path d={getWavePath(-20, 162.6, 5)} fill="#1673BD" />
      <G transform={ship}>
        <CruiseShip />
      </G>
      <Path d={getWavePath(-70, 171.6, 6)} fill="#0D5A9E" />
      <Path d={getWavePath(-35, 184.6, 7)} fill={SEA_COLOR} />
    </>
  );
};

/** The sunset artwork. It sits at the bottom of its parent, and the sky fills any height above it. */
export const OceanScene = ({
  layout = 'corner',
}: {
  layout?: keyof typeof LAYOUTS;
}) => {
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={styles.sky}>
      <View style={styles.artwork}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
          preserveAspectRatio="xMidYMax slice">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={SKY_COLOR} />
              <Stop offset={0.58} stopColor="#1467B3" />
              <Stop offset={0.76} stopColor="#FFB088" />
            </LinearGradient>
          </Defs>
          <Rect
            width={SCENE_WIDTH}
            height={SCENE_HEIGHT * 0.99}
            fill={`url(#${gradientId})`}
          />
          <Seascape layout={layout} />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  sky: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: SKY_COLOR,
  },
  artwork: {width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT},
});
