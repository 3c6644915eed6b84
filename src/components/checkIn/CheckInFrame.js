// The frame of a check-in `step`: the task's title and the progress line.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useStyles } from '../../hooks/ui/useStyles.js';
import Screen from '../ui/Screen.js';
import StepProgress from '../ui/StepProgress.js';
import TopBar from '../ui/TopBar.js';

const STEPS = ['position', 'camera', 'review'];

export default function CheckInFrame({ task, step, footer, children }) {
  const { t } = useTranslation('checkIn');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  const header = (
    <>
      <TopBar title={task.title} onClose={navigation.goBack} />
      <StepProgress
        steps={STEPS.map((name) => t(`steps.${name}`))}
        currentIndex={STEPS.indexOf(step)}
      />
    </>
  );

  return (
    <Screen isScrollable header={header} footer={footer} contentStyle={styles.content}>
      {children}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
