import Thermometer from 'lucide-react-native/icons/thermometer';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import {useIntl} from 'react-intl';
import type {Weather} from '../../api/generated';
import {getCompassPoint} from '../../helpers/geo';
import {getSeaState} from '../../helpers/seaState';
import {Figure, FigureRow} from '../Figure';
import {commonMessages} from '../messages';
import {useUnits} from '../useUnits';
import {messages, seaStateMessages, unitMessages} from './messages';
import {formatTemperature, formatWaveHeight} from './weatherText';

export const WeatherFigures = ({weather}: {weather: Weather}) => {
  const intl = useIntl();
  const {formatMessage, formatNumber} = intl;
  const units = useUnits();
  const {tempC, windKn, windDirDeg, waveM} = weather;
  return (
    <FigureRow>
      <Figure
        icon={Thermometer}
        value={formatTemperature(intl, tempC, units)}
        unit={formatMessage(unitMessages[units.temperature])}
        label={formatMessage(messages.air)}
      />
      <Figure
        icon={Wind}
        value={formatNumber(Math.round(windKn))}
        unit={formatMessage(commonMessages.knots)}
        label={formatMessage(messages.wind, {
          direction: getCompassPoint(windDirDeg),
        })}
      />
      {waveM === null ? (
        <Figure icon={Waves} value="—" label={formatMessage(messages.waves)} />
      ) : (
        <Figure
          icon={Waves}
          value={formatWaveHeight(intl, waveM, units)}
          unit={formatMessage(unitMessages[units.length])}
          label={formatMessage(seaStateMessages[getSeaState(waveM)])}
        />
      )}
    </FigureRow>
  );
};
