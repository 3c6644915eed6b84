import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NEARBY_RADIUS_M } from '../../../domain/spot/spotRadii.js';
import { useSession } from '../../context/SessionContext.js';
import { joinCaption } from '../../utils/joinCaption.js';
import { preventLineBreaks } from '../../utils/preventLineBreaks.js';
import { useFormatters } from '../app/useFormatters.js';

/** Returns the `location` and `reason` texts of `spot`, and `assignTask`, which only a manager has. */
export function useSpotDescription(spot) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { role } = useSession().profile;
  const { formatDistance } = useFormatters();

  function assignTask() {
    navigation.navigate('TaskAssign', {
      point: { lat: spot.lat, lng: spot.lng },
      title: spot.name,
    });
  }

  return {
    location: joinCaption([
      t(`spots.categories.${spot.category}`),
      t('spots.distance', { distance: formatDistance(spot.distanceM) }),
    ]),
    reason: joinCaption([
      t('spots.leads', { count: spot.leadCount, distance: formatDistance(NEARBY_RADIUS_M) }),
      preventLineBreaks(t('spots.places', { count: spot.nearbyPlaceCount })),
    ]),
    assignTask: role === 'manager' ? assignTask : null,
  };
}
