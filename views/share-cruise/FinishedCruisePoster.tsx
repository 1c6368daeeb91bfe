import {StyleSheet, View} from 'react-native';
import type {Voyage} from '../../api/generated';
import {OceanScene} from '../../components/OceanScene';
import {Text} from '../../components/Text';
import {formatDateRange} from '../../helpers/dateFormat';
import {listCruisePortIds} from '../../helpers/itinerary';
import {joinDetails} from '../../helpers/joinDetails';
import type {Cruise} from '../../store/cruises';
import {useAppSelector} from '../../store/hooks';
import {selectPortsById} from '../../store/ports';
import {RouteSketch} from './RouteSketch';

interface Props {
  cruise: Cruise;
  voyage: Voyage | undefined;
  summary: string;
}

export const FinishedCruisePoster = ({cruise, voyage, summary}: Props) => {
  const portsById = useAppSelector(selectPortsById);
  const portNames = voyage?.stops.length
    ? voyage.stops.map(stop => stop.portName)
    : listCruisePortIds(cruise).flatMap(id => portsById[id]?.name ?? []);
  return (
    <View accessible>
      <View>
        <OceanScene />
        <View style={styles.header}>
          <Text variant="overline" color="onImage">
            {formatDateRange(cruise.departDate, cruise.returnDate)}
          </Text>
          <Text variant="screenTitle" color="onImage">
            {cruise.shipName}
          </Text>
          <Text variant="bodyMedium" color="onImage">
            {summary}
          </Text>
          {!!voyage?.route.length && <RouteSketch voyage={voyage} />}
        </View>
        <View style={styles.shipClearance} />
      </View>
      <Text
        variant="label"
        color="onImage"
        numberOfLines={4}
        style={styles.ports}>
        {joinDetails([...new Set(portNames)])}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {padding: 18, paddingBottom: 0, gap: 2},
  // The ship and the sea take the lowest part of the scene.
  shipClearance: {aspectRatio: 2.7},
  ports: {marginTop: -16, paddingHorizontal: 18, paddingBottom: 12},
});
