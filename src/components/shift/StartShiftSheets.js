// The sheets of `useStartShift`, whose result is `flow`.

import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessage.js';
import Button from '../ui/Button.js';
import ConfirmSheet from '../ui/ConfirmSheet.js';
import Sheet from '../ui/Sheet.js';
import FactList from './FactList.js';

const INTRO_FACTS = [
  { key: 'intro.visibility', icon: 'eye-outline', tone: 'info' },
  { key: 'intro.offShift', icon: 'lock-closed-outline', tone: 'success' },
  { key: 'intro.battery', icon: 'battery-half-outline', tone: 'warning' },
];
const BACKGROUND_FACTS = [
  { key: 'background.allowed', icon: 'footsteps-outline', tone: 'success' },
  { key: 'background.skipped', icon: 'pause-outline', tone: 'warning' },
];

function translateFacts(t, facts) {
  return facts.map(({ key, ...fact }) => ({
    ...fact,
    title: t(`${key}.title`),
    message: t(`${key}.message`),
  }));
}

function IntroSheet({ flow }) {
  const { t } = useTranslation('shift');

  return (
    <ConfirmSheet
      isOpen
      title={t('intro.title')}
      confirmLabel={t('intro.confirm')}
      cancelLabel={t('notNow')}
      onConfirm={flow.confirmIntro}
      onClose={flow.close}
    >
      <FactList facts={translateFacts(t, INTRO_FACTS)} />
    </ConfirmSheet>
  );
}

function BackgroundSheet({ flow }) {
  const { t } = useTranslation('shift');
  const footer = (
    <>
      <Button label={t('background.allow')} onPress={flow.allowBackground} />
      <Button variant="outline" label={t('background.skip')} onPress={flow.skipBackground} />
    </>
  );

  return (
    <Sheet isOpen title={t('background.title')} footer={footer} onClose={flow.close}>
      <FactList facts={translateFacts(t, BACKGROUND_FACTS)} />
    </Sheet>
  );
}

function ProblemSheet({ flow }) {
  const { t } = useTranslation('shift');

  return (
    <ConfirmSheet
      isOpen
      title={t(`problemTitles.${flow.step}`)}
      message={t(`errors.${flow.step}`)}
      confirmLabel={t('common:actions.openSettings')}
      cancelLabel={t('notNow')}
      onConfirm={flow.openSettings}
      onClose={flow.close}
    />
  );
}

function FailureSheet({ flow }) {
  const { t } = useTranslation('shift');

  return (
    <ConfirmSheet
      isOpen
      title={t('startFailed')}
      message={getErrorMessage(t, flow.error)}
      confirmLabel={t('common:actions.retry')}
      onConfirm={flow.start}
      onClose={flow.close}
    />
  );
}

export default function StartShiftSheets({ flow }) {
  if (flow.error) return <FailureSheet flow={flow} />;
  if (flow.step === null) return null;
  if (flow.step === 'intro') return <IntroSheet flow={flow} />;
  if (flow.step === 'background') return <BackgroundSheet flow={flow} />;
  return <ProblemSheet flow={flow} />;
}
