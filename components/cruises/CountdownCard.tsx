import type {PropsWithChildren, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {getTimeLeft} from '../../helpers/countdown';
import {formatDate} from '../../helpers/dateFormat';
import {joinDetails} from '../../helpers/joinDetails';
import type {Cruise} from '../../store/cruises';
import {useAppSelector} from '../../store/hooks';
import {selectPortById} from '../../store/ports';
import {Text} from '../Text';
import {CountdownHeadline} from './CountdownHeadline';
import {formatNights} from './countdownText';
import {HeroCard} from './HeroCard';
import {cruiseMessages} from './messages';
import {useCountdown} from './useCountdown';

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
      <CountdownHeadline countdown={countdown} />
      <Text variant="bodyMedium" color="onImage" style={styles.caption}>
        {formatCaption()}
      </Text>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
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
