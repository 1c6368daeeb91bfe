import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, Text as NativeText} from 'react-native';
import type {Countdown} from '../../helpers/countdown';
import {fonts, textVariants} from '../../theme/typography';
import {useTheme} from '../../theme/useTheme';
import {countdownMessages} from './messages';

const renderUnit = (chunks: ReactNode[]) => (
  <NativeText key="unit" style={styles.unit}>
    {chunks}
  </NativeText>
);

/** The large text of a `CountdownCard`, such as "30 days". */
export const CountdownHeadline = ({countdown}: {countdown: Countdown}) => (
  <NativeText
    maxFontSizeMultiplier={1.3}
    style={[
      styles.headline,
      phaseStyles[countdown.phase],
      {color: useTheme().colors.onImage},
    ]}>
    {useIntl().formatMessage(countdownMessages[countdown.phase], {
      ...countdown,
      unit: renderUnit,
    })}
  </NativeText>
);

const styles = StyleSheet.create({
  // No `lineHeight`: each platform applies a fixed one differently to mixed font sizes.
  headline: {fontFamily: fonts.display},
  unit: {fontFamily: fonts.semiBold, fontSize: 18},
});

const phaseStyles = StyleSheet.create({
  before: {fontSize: textVariants.countdown.fontSize, marginVertical: -5},
  today: {fontSize: 54, marginVertical: 3},
  during: {fontSize: 44, marginTop: 12, marginBottom: 7},
  after: {fontSize: 32, marginTop: 6},
});
