// The results of an ended shift, `route.params.shift`, as an image to share.

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getPeriodRange } from '../../domain/period.js';
import ShiftSummaryCard from '../components/shift/ShiftSummaryCard.js';
import AppText from '../components/ui/AppText.js';
import Banner from '../components/ui/Banner.js';
import Button from '../components/ui/Button.js';
import ButtonRow from '../components/ui/ButtonRow.js';
import ErrorText from '../components/ui/ErrorText.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import TextLink from '../components/ui/TextLink.js';
import TopBar from '../components/ui/TopBar.js';
import { useDevice } from '../context/DeviceContext.js';
import { useSession } from '../context/SessionContext.js';
import { useAction } from '../hooks/app/useAction.js';
import { useIsOnline } from '../hooks/app/useConnection.js';
import { useShiftSummary } from '../hooks/shift/useShiftSummary.js';
import { useStyles } from '../hooks/ui/useStyles.js';
import { getErrorMessage } from '../utils/errorMessage.js';

export default function ShiftSummaryScreen({ navigation, route }) {
  const { shift } = route.params;
  const { t } = useTranslation('shift');
  const styles = useStyles(createStyles);
  const { sharing } = useDevice();
  const { utcOffsetMinutes } = useSession().project;
  const isOnline = useIsOnline();
  const summary = useShiftSummary(shift);
  const cardRef = useRef(null);
  const share = useAction(() =>
    sharing.shareView(cardRef, { dialogTitle: t('summary.shareTitle') }),
  );

  function openReplay() {
    const { startAt: dayStartAt } = getPeriodRange('day', shift.startedAt, utcOffsetMinutes);
    navigation.navigate('RouteReplay', {
      userId: shift.userId,
      userName: shift.userName,
      dayStartAt,
    });
  }

  const header = (
    <TopBar
      onClose={navigation.goBack}
      trailing={<TextLink label={t('summary.replay')} onPress={openReplay} />}
    />
  );
  const footer = (
    <>
      <ErrorText message={getErrorMessage(t, share.error)} />
      <ButtonRow>
        <Button variant="outline" label={t('common:actions.done')} onPress={navigation.goBack} />
        <Button
          icon="share-outline"
          label={t('summary.share')}
          isBusy={share.isBusy}
          onPress={share.run}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen isScrollable header={header} footer={footer}>
      <ScreenHeader headline={t('summary.headline')} />
      {shift.endedAt === shift.expiresAt ? (
        <Banner icon="moon-outline" message={t('summary.expired')} style={styles.notice} />
      ) : null}
      <ShiftSummaryCard ref={cardRef} shift={shift} summary={summary} />
      <AppText variant="caption" align="center" style={styles.note}>
        {t('summary.privacy')}
      </AppText>
      {isOnline ? null : (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('summary.offline')}
          style={styles.note}
        />
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  notice: { marginBottom: spacing.md },
  note: { marginTop: spacing.md },
});
