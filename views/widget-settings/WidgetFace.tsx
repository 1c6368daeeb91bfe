import Ship from 'lucide-react-native/icons/ship';
import {StyleSheet, Text, type TextProps, View} from 'react-native';
import type {WidgetEntry, WidgetStyle} from '../../services/widgetStore';
import {themes} from '../../theme/theme';
import {fonts, textVariants} from '../../theme/typography';
import {useTheme} from '../../theme/useTheme';
import {OceanBackdrop, type WidgetSize} from './OceanBackdrop';

interface Props {
  entry: WidgetEntry;
  size: WidgetSize;
}

/** A home-screen widget has a fixed size, so its text does not follow the font scale. */
const FixedText = (props: TextProps) => (
  <Text allowFontScaling={false} numberOfLines={1} {...props} />
);

const Headline = ({entry}: {entry: WidgetEntry}) =>
  entry.figure ? (
    <FixedText
      style={[styles.figure, entry.figure.length > 2 && styles.longFigure]}>
      {entry.figure}
      <FixedText style={styles.unit}> {entry.unit}</FixedText>
    </FixedText>
  ) : (
    <FixedText numberOfLines={3} style={styles.message}>
      {entry.message}
    </FixedText>
  );

const ClassicFace = ({entry}: Props) => (
  <View style={[styles.face, styles.classic]}>
    <View style={styles.classicHeader}>
      <FixedText style={styles.eyebrow}>{entry.eyebrow}</FixedText>
      <Ship size={20} color={WHITE} />
    </View>
    <Headline entry={entry} />
    <View>
      <FixedText style={styles.title}>{entry.title}</FixedText>
      <FixedText style={styles.detail}>{entry.detail}</FixedText>
    </View>
  </View>
);

const OceanFace = ({entry, size}: Props) => (
  <View style={[styles.face, styles.ocean]}>
    <OceanBackdrop size={size} />
    <Headline entry={entry} />
    <FixedText style={styles.title}>{entry.title}</FixedText>
  </View>
);

const MinimalFace = ({entry}: Props) => {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.face, styles.minimal, {backgroundColor: colors.surface}]}>
      <FixedText
        numberOfLines={3}
        style={[
          entry.figure ? styles.minimalFigure : styles.minimalMessage,
          {color: colors.text},
        ]}>
        {entry.figure || entry.message}
      </FixedText>
      <FixedText style={[textVariants.caption, {color: colors.textMuted}]}>
        {entry.caption}
      </FixedText>
    </View>
  );
};

const FACES = {classic: ClassicFace, ocean: OceanFace, minimal: MinimalFace};

/** Draws a timeline entry as CountdownView.swift and WidgetViews.kt do. */
export const WidgetFace = ({
  widgetStyle,
  ...props
}: Props & {widgetStyle: WidgetStyle}) => {
  const Face = FACES[widgetStyle];
  return <Face {...props} />;
};

// Classic and Ocean look the same in light and dark mode.
const {onImage: WHITE, text: NAVY} = themes.light.colors;

const styles = StyleSheet.create({
  face: {flex: 1, padding: 14, justifyContent: 'space-between'},
  classic: {backgroundColor: NAVY},
  classicHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  ocean: {paddingBottom: 8},
  minimal: {alignItems: 'center', justifyContent: 'center'},
  eyebrow: {...textVariants.overline, color: themes.dark.colors.accent},
  figure: {
    fontFamily: fonts.display,
    fontSize: 48,
    lineHeight: 56,
    color: WHITE,
  },
  longFigure: {fontSize: 32},
  unit: {fontFamily: fonts.semiBold, fontSize: 14},
  message: {...textVariants.cardTitle, lineHeight: 24, color: WHITE},
  title: {...textVariants.label, color: WHITE},
  detail: {...textVariants.caption, color: themes.dark.colors.textMuted},
  minimalFigure: {fontFamily: fonts.regular, fontSize: 50, lineHeight: 58},
  minimalMessage: {
    fontFamily: fonts.regular,
    fontSize: 22,
    lineHeight: 27,
    textAlign: 'center',
  },
});
