import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {SKY_COLOR} from '../../components/OceanScene';
import {SkeletonBlock, SkeletonList} from '../../components/Skeleton';
import {selectHasLapsed} from '../../store/entitlement';
import {useAppSelector} from '../../store/hooks';
import {DataSection} from './DataSection';
import {FeatureList} from './FeatureList';
import {Hero} from './Hero';
import {messages} from './messages';
import {NoticeBanner} from './NoticeBanner';
import {PlanOffer} from './PlanOffer';
import {useCheckout} from './useCheckout';
import {usePlans} from './usePlans';

export const Paywall = () => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const insets = useSafeAreaInsets();
  const hasLapsed = useAppSelector(selectHasLapsed);
  const {plans, hasFailed, loadPlans} = usePlans();
  const {operation, notice, purchasePlan, restorePurchase} = useCheckout();

  return (
    <>
      {/* Keeps the light status bar legible while the content scrolls. */}
      <View style={[styles.statusBar, {height: insets.top}]} />
      <ScrollView
        tabIndex={0}
        bounces={false}
        contentContainerStyle={styles.content}>
        <Hero />
        <View style={[styles.body, {paddingBottom: insets.bottom + 4}]}>
          {hasLapsed ? (
            <Banner
              icon={ShieldCheck}
              color="primary"
              text={formatMessage(messages.lapsed)}
            />
          ) : (
            <FeatureList />
          )}

          {plans.length === 0 && !hasFailed && (
            <>
              <SkeletonList rowCount={2} />
              <SkeletonBlock width="100%" height={52} />
              <View style={styles.termsPlaceholder} />
            </>
          )}
          {plans.length === 0 && hasFailed && (
            <Card>
              <EmptyState
                icon={CloudAlert}
                title={formatMessage(messages.plansErrorTitle)}
                body={formatMessage(messages.plansErrorBody)}>
                <Button
                  variant="tinted"
                  label={formatMessage(commonMessages.retry)}
                  onPress={loadPlans}
                />
              </EmptyState>
            </Card>
          )}
          {notice && <NoticeBanner notice={notice} />}
          <PlanOffer
            plans={plans}
            isPurchasing={operation === 'purchase'}
            isDisabled={operation !== null}
            onPurchase={purchasePlan}
          />

          <View style={styles.links}>
            <Button
              variant="plain"
              label={formatMessage(messages.restore)}
              isLoading={operation === 'restore'}
              disabled={operation !== null}
              onPress={restorePurchase}
            />
            <Button
              variant="plain"
              label={formatMessage(messages.terms)}
              onPress={() => openScreen('Terms')}
            />
            <Button
              variant="plain"
              label={formatMessage(messages.privacy)}
              onPress={() => openScreen('PrivacyPolicy')}
            />
          </View>
          <DataSection />
        </View>
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  statusBar: {backgroundColor: SKY_COLOR},
  content: {flexGrow: 1},
  body: {paddingHorizontal: 20, paddingTop: 16, gap: 12},
  // Reserves the height of the renewal terms, so that nothing moves when the plans arrive.
  termsPlaceholder: {height: 50},
  links: {
    marginTop: -10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 10,
  },
});
