// The team's QR code, to show, share or replace.

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INVITE_LIFETIME_MS } from '../../domain/team/invite.js';
import { DAY_MS } from '../../domain/time.js';
import LoadError from '../components/app/LoadError.js';
import ServerActionButton from '../components/app/ServerActionButton.js';
import InviteActions from '../components/team/InviteActions.js';
import InviteCard from '../components/team/InviteCard.js';
import RegenerateInviteSheet from '../components/team/RegenerateInviteSheet.js';
import EmptyState from '../components/ui/EmptyState.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import Skeleton from '../components/ui/Skeleton.js';
import TextLink from '../components/ui/TextLink.js';
import TopBar from '../components/ui/TopBar.js';
import { useTheme } from '../context/ThemeContext.js';
import { useInvite, useInviteRegeneration } from '../hooks/team/useInvite.js';

export default function InviteScreen({ navigation }) {
  const { t } = useTranslation('team');
  const { radii } = useTheme();
  const cardRef = useRef(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { team, isExpired, isLoading, error, retry } = useInvite();
  const renew = useInviteRegeneration();
  const isValid = Boolean(team) && !isExpired;

  function renderContent() {
    if (isLoading) return <Skeleton height={440} radius={radii.hero} />;
    if (error) return <LoadError error={error} onRetry={retry} />;
    if (isValid) return <InviteCard ref={cardRef} team={team} />;
    return (
      <EmptyState
        illustration="team"
        title={t('invite.expiredTitle')}
        message={t('invite.expiredMessage', { days: INVITE_LIFETIME_MS / DAY_MS })}
      />
    );
  }

  function renderFooter() {
    if (isValid) return <InviteActions code={team.inviteCode} cardRef={cardRef} />;
    return isExpired ? <ServerActionButton action={renew} label={t('invite.renew')} /> : null;
  }

  const regenerateLink = isValid ? (
    <TextLink label={t('invite.regenerate')} onPress={() => setIsConfirming(true)} />
  ) : null;

  return (
    <Screen
      isScrollable
      header={<TopBar onBack={navigation.goBack} trailing={regenerateLink} />}
      footer={renderFooter()}
    >
      <ScreenHeader headline={t('invite.headline')} />
      {renderContent()}
      {isConfirming ? <RegenerateInviteSheet onClose={() => setIsConfirming(false)} /> : null}
    </Screen>
  );
}
