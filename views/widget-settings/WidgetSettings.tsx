import Plus from 'lucide-react-native/icons/plus';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {useSplitCruises} from '../../components/cruises/useSplitCruises';
import {ListRow} from '../../components/ListRow';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useTopBar} from '../../components/navigation/useTopBar';
import {RadioMark} from '../../components/RadioMark';
import {Screen, ScrollContent} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {useNow} from '../../components/useNow';
import {formatDate} from '../../helpers/dateFormat';
import {buildWidgetSnapshot} from '../../helpers/widgetSnapshot';
import {useServices} from '../../services/useServices';
import {WIDGET_STYLES} from '../../services/widgetStore';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  NEXT_CRUISE_TARGET,
  setWidgetStyle,
  setWidgetTarget,
} from '../../store/widgetConfig';
import {selectWidgetSource} from '../../store/widgetSource';
import {messages} from './messages';
import {WidgetPreview} from './WidgetPreview';

export const WidgetSettings = () => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const source = useAppSelector(selectWidgetSource);
  const deviceTimeZone = useServices().device.getTimeZone();
  const nowMs = useNow();
  const snapshot = useMemo(
    () => buildWidgetSnapshot({...source, deviceTimeZone, nowMs}),
    [source, deviceTimeZone, nowMs],
  );
  const {upcoming} = useSplitCruises();
  useTopBar({title: formatMessage(messages.title)});

  const targetOptions = [
    {
      id: NEXT_CRUISE_TARGET,
      title: formatMessage(messages.nextCruise),
      subtitle: formatMessage(messages.nextCruiseHint),
    },
    ...upcoming.map(({id, shipName, departDate}) => ({
      id,
      title: shipName,
      subtitle: formatDate(departDate, 'dayMonthYear'),
    })),
  ];
  // A target that was deleted or has ended falls back to the next cruise.
  const selectedTarget =
    upcoming.find(cruise => cruise.id === source.target)?.id ??
    NEXT_CRUISE_TARGET;

  return (
    <Screen>
      <ScrollContent>
        <WidgetPreview snapshot={snapshot} />
        <Section title={formatMessage(messages.style)}>
          <SegmentedControl
            label={formatMessage(messages.style)}
            options={WIDGET_STYLES.map(value => ({
              value,
              label: formatMessage(messages[value]),
            }))}
            value={source.style}
            onChange={style => dispatch(setWidgetStyle(style))}
          />
        </Section>
        <Section title={formatMessage(messages.target)}>
          <View role="radiogroup" aria-label={formatMessage(messages.target)}>
            <ListCard>
              {targetOptions.map(({id, title, subtitle}) => (
                <ListRow
                  key={id}
                  role="radio"
                  aria-checked={id === selectedTarget}
                  leading={<RadioMark isSelected={id === selectedTarget} />}
                  title={title}
                  subtitle={subtitle}
                  onPress={() => dispatch(setWidgetTarget(id))}
                />
              ))}
            </ListCard>
          </View>
          {upcoming.length === 0 && (
            <Button
              variant="tinted"
              icon={Plus}
              label={formatMessage(messages.addCruise)}
              onPress={() => openScreen('CruiseEditor')}
            />
          )}
          <Text variant="caption" color="textMuted" style={styles.instructions}>
            {formatMessage(messages.instructions)}
          </Text>
        </Section>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({instructions: {paddingHorizontal: 4}});
