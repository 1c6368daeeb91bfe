import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/useTheme';
import {Card} from '../Card';
import {FigureRow} from '../Figure';
import {useNavigation} from '../navigation/useNavigation';
import {Touchable} from '../Touchable';
import {CountFigure} from './CountFigure';
import {useStatistics} from './useStatistics';

/** The logbook's main totals. Opens the Statistics screen. */
export const StatisticsCard = () => {
  const {openScreen} = useNavigation();
  const {colors} = useTheme();
  const {cruiseCount, nightCount, portCount, countries} = useStatistics();
  return (
    <Card>
      <Touchable style={styles.row} onPress={() => openScreen('Statistics')}>
        <View style={styles.figures}>
          <FigureRow>
            <CountFigure name="cruises" count={cruiseCount} />
            <CountFigure name="nights" count={nightCount} />
            <CountFigure name="ports" count={portCount} />
            <CountFigure name="countries" count={countries.length} />
          </FigureRow>
        </View>
        <ChevronRight size={18} color={colors.textMuted} />
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {padding: 14, flexDirection: 'row', alignItems: 'center'},
  figures: {flex: 1},
});
