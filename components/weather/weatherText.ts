import type {IntlShape} from 'react-intl';
import type {Weather} from '../../api/generated';
import {joinDetails} from '../../helpers/joinDetails';
import {
  convertLength,
  convertTemperature,
  type Units,
} from '../../helpers/units';
import {messages, unitMessages} from './messages';

export const formatTemperature = (
  intl: IntlShape,
  tempC: number,
  units: Units,
): string =>
  // `|| 0` replaces the -0 that -0.3 rounds to.
  intl.formatNumber(
    Math.round(convertTemperature(tempC, units.temperature)) || 0,
  );

export const formatWaveHeight = (
  intl: IntlShape,
  waveM: number,
  units: Units,
): string =>
  intl.formatNumber(convertLength(waveM, units.length), {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

/** Returns "26°C · wind 14 kn · waves 1.2 m", without the waves where there is no reading. */
export const formatWeatherSummary = (
  intl: IntlShape,
  {tempC, windKn, waveM}: Weather,
  units: Units,
): string => {
  const summary = intl.formatMessage(messages.summary, {
    temperature: formatTemperature(intl, tempC, units),
    temperatureUnit: intl.formatMessage(unitMessages[units.temperature]),
    windKn: Math.round(windKn),
  });
  if (waveM === null) {
    return summary;
  }
  const waves = intl.formatMessage(messages.wavesSummary, {
    height: formatWaveHeight(intl, waveM, units),
    unit: intl.formatMessage(unitMessages[units.length]),
  });
  return joinDetails([summary, waves]);
};
