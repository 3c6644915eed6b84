// The selected spot and why it is suggested.

import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '../../hooks/ui/useIsLargeText.js';
import { useSpotDescription } from '../../hooks/spot/useSpotDescription.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import DetailPanel from '../map/DetailPanel.js';
import SpotRank from './SpotRank.js';

export default function SpotDetails({ spot, onClose }) {
  const { t } = useTranslation('map');
  const { location, reason, assignTask } = useSpotDescription(spot);
  // With large text the reason fills the panel, so it follows the button.
  const isLargeText = useIsLargeText();
  const reasonBanner = <Banner tone="accent" icon="sparkles-outline" message={reason} />;

  return (
    <DetailPanel
      leading={<SpotRank isSelected rank={spot.rank} />}
      title={spot.name}
      caption={location}
      onClose={onClose}
    >
      {isLargeText ? null : reasonBanner}
      {assignTask ? <Button icon="add" label={t('spots.assign')} onPress={assignTask} /> : null}
      {isLargeText ? reasonBanner : null}
    </DetailPanel>
  );
}
