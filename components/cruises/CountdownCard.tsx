import type {PropsWithChildren, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Text as NativeText, StyleSheet, View} from 'react-native';
import {getTimeLeft} from '../../helpers/countdown';
import {formatDate} from '../../helpers/dateFormat';
import type {Cruise} from '../../store/cruises';
import {useAppSelector} from '../../store/hooks';
import {selectPortById} from '../../store/ports';
import {fonts} from '../../theme/typography';
import {Text} from '../Text';
import {formatNights, joinDetails} from './countdownText';
import {HeroCard} from './HeroCard';
import {countdownMessages, cruiseMessages} from './messages';
import {useCountdown} from './useCountdown';

const renderUnit = (chunks: ReactNode[]) => (
  <NativeText key="unit" style={styles.unit}>
    {chunks}
  </NativeText>
);

interface Props extends PropsWithChildren {
  cruise: Cruise;
  /** Defaults to the ship's name. */
  overline?: string;
  /** Shown at the end of the line with the port and the date. */
  trailing?: ReactNode;
  isSquare?: boolean;
  onPress?: () => void;
}

/** A cruise's live countdown. `children` are further lines at the bottom. */
export const CountdownCard = ({
  cruise,
  overline = cruise.shipName,
  trailing,
  isSquare,
  onPress,
  children,
}: Props) => {
  const intl = useIntl();
  const {countdown, timeZone, today, now} = useCountdown(cruise);
  const port = useAppSelector(state =>
    selectPortById(state, cruise.embarkPortId),
  );
  const isThisYear = cruise.departDate.startsWith(today.slice(0, 4));
  const details = joinDetails([
    port?.name,
    formatDate(
      cruise.departDate,
      isThisYear ? 'weekdayDayMonth' : 'dayMonthYear',
    ),
    formatNights(intl, cruise),
  ]);

  const formatCaption = (): string | null => {
    switch (countdown.phase) {
      case 'before':
        return intl.formatMessage(cruiseMessages.timeLeft, {
          ...getTimeLeft(cruise.departDate, timeZone, now),
        });
      case 'today':
        return intl.formatMessage(cruiseMessages.sailsToday);
      case 'during':
        return intl.formatMessage(cruiseMessages.returns, {
          date: formatDate(cruise.returnDate, 'weekdayDayMonth'),
        });
      case 'after':
        return null;
    }
  };

  return (
    <HeroCard
      isSquare={isSquare}
      onPress={onPress}
      footer={
        <>
          <View style={styles.detailsRow}>
            <Text variant="label" color="onImage" style={styles.details}>
              {details}
            </Text>
            {trailing}
          </View>
          {children}
        </>
      }>
      <Text variant="overline" color="onImage">
        {overline}
      </Text>
      <Text
        variant="countdown"
        color="onImage"
        maxFontSizeMultiplier={1.3}
        style={[styles.headline, headlineStyles[countdown.phase]]}>
        {intl.formatMessage(countdownMessages[countdown.phase], {
          ...countdown,
          unit: renderUnit,
        })}
      </Text>
      <Text variant="bodyMedium" color="onImage" style={styles.caption}>
        {formatCaption()}
      </Text>
    </HeroCard>
  );
};

const headlineStyles = StyleSheet.create({
  before: {marginVertical: -5},
  today: {fontSize: 54, marginVertical: 3},
  during: {fontSize: 48, marginTop: 10, marginBottom: 4},
  after: {fontSize: 34, marginTop: 6},
});

const styles = StyleSheet.create({
  // The font's own line height, because each platform applies a fixed one differently to mixed sizes.
  headline: {lineHeight: undefined},
  unit: {fontFamily: fonts.semiBold, fontSize: 18},
  // Wraps before it reaches the artwork's ship.
  caption: {maxWidth: '66%', fontSize: 14, lineHeight: 19},
  detailsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 12,
  },
  details: {flexGrow: 1, flexBasis: '70%'},
});
