import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Pill} from '../../components/Pill';
import {RadioMark} from '../../components/RadioMark';
import {Text} from '../../components/Text';
import {computeYearlySavingPercent} from '../../helpers/subscription';
import type {Plan, PlanId} from '../../services/billing';
import {createThemedStyles} from '../../theme/useTheme';
import {messages} from './messages';

interface Props {
  plans: Plan[];
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase: (plan: PlanId) => void;
}

/** The plans, the purchase button and the renewal terms of the selected plan. */
export const PlanOffer = ({
  plans,
  isPurchasing,
  isDisabled,
  onPurchase,
}: Props) => {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<PlanId>('yearly');
  const selectedPlan = plans.find(plan => plan.id === selectedId) ?? plans[0];
  const savingPercent = computeYearlySavingPercent(plans);
  if (!selectedPlan) {
    return null;
  }

  const formatPrice = (plan: Plan) =>
    formatMessage(messages.price, {plan: plan.id, price: plan.displayPrice});
  const formatOffer = (plan: Plan) =>
    plan.trial
      ? formatMessage(messages.priceAfterTrial, {
          ...plan.trial,
          price: formatPrice(plan),
        })
      : formatPrice(plan);

  return (
    <>
      <View
        role="radiogroup"
        aria-label={formatMessage(messages.plans)}
        style={styles.plans}>
        {plans.map(plan => (
          <Card
            key={plan.id}
            style={plan === selectedPlan ? styles.selected : styles.unselected}>
            <ListRow
              role="radio"
              aria-checked={plan === selectedPlan}
              disabled={isDisabled}
              leading={<RadioMark isSelected={plan === selectedPlan} />}
              title={formatMessage(messages.planName, {plan: plan.id})}
              subtitle={formatOffer(plan)}
              trailing={
                plan.id === 'yearly' &&
                savingPercent !== null && (
                  <Pill
                    color="success"
                    label={formatMessage(messages.saving, {
                      percent: savingPercent,
                    })}
                  />
                )
              }
              onPress={() => setSelectedId(plan.id)}
            />
          </Card>
        ))}
      </View>
      <Button
        label={formatMessage(
          selectedPlan.trial ? messages.startTrial : messages.subscribe,
        )}
        isLoading={isPurchasing}
        disabled={isDisabled}
        onPress={() => onPurchase(selectedPlan.id)}
      />
      <Text variant="caption" color="textMuted" align="center">
        {formatMessage(messages.renewalTerms, {
          price: formatPrice(selectedPlan),
        })}
      </Text>
    </>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  plans: {gap: 10},
  selected: {borderWidth: 2, borderColor: colors.primary},
  // Offsets the thinner border, so that a selection does not move the content.
  unselected: {padding: 1},
}));
