import Thermometer from 'lucide-react-native/icons/thermometer';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import {useIntl} from 'react-intl';
import type {Weather} from '../../api/generated';
import {getCompassPoint} from '../../helpers/geo';
import {getSeaState} from '../../helpers/seaState';
import {convertLength, convertTemperature} from '../../helpers/units';
import {Figure, FigureRow} from '../Figure';
import {useUnits} from '../useUnits';
import {messages, seaStateMessages, unitMessages} from './messages';

export const WeatherFigures = ({weather}: {weather: Weather}) => {
  const {formatMessage, formatNumber} = useIntl();
  const units = useUnits();
  const {tempC, windKn, windDirDeg, waveM} = weather;
  // `|| 0` replaces the -0 that -0.3 rounds to.
  const temperature =
    Math.round(convertTemperature(tempC, units.temperature)) || 0;
  return (
    <FigureRow>
      <Figure
        icon={Thermometer}
        value={formatNumber(temperature)}
        unit={formatMessage(unitMessages[units.temperature])}
        label={formatMessage(messages.air)}
      />
      <Figure
        icon={Wind}
        value={formatNumber(Math.round(windKn))}
        unit={formatMessage(unitMessages.knots)}
        label={formatMessage(messages.wind, {
          direction: getCompassPoint(windDirDeg),
        })}
      />
      {waveM === null ? (
        <Figure icon={Waves} value="—" label={formatMessage(messages.waves)} />
      ) : (
        <Figure
          icon={Waves}
          value={formatNumber(convertLength(waveM, units.length), {
            minimumFractionDigits: 1,
            maximumFractionDigits: 1,
          })}
          unit={formatMessage(unitMessages[units.length])}
          label={formatMessage(seaStateMessages[getSeaState(waveM)])}
        />
      )}
    </FigureRow>
  );
};
