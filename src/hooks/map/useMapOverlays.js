import { useState } from 'react';

import { useLeadHeat } from './useLeadHeat.js';
import { useSpotSuggestions } from '../spot/useSpotSuggestions.js';

/**
 * Returns the Live map's `heat` and `suggestions`, each with its data, `isShown` and `toggle`. When
 * both are shown, `heat.hasPanel` tells whether it was turned on last or replaces the spots.
 */
export function useMapOverlays({ scope, isPaused }) {
  const [isHeatRequested, setIsHeatRequested] = useState(false);
  const [areSpotsShown, setAreSpotsShown] = useState(false);
  const [isHeatLatest, setIsHeatLatest] = useState(false);
  const [selectedSpot, setSelectedSpot] = useState(null);
  const suggestions = useSpotSuggestions({ isEnabled: areSpotsShown });
  // Without place data, the heat layer is the only guide to where to prospect.
  const isHeatOnly = areSpotsShown && suggestions.arePlacesUnavailable;
  const isHeatShown = isHeatRequested || isHeatOnly;
  const heat = useLeadHeat({ scope, isPaused: isPaused || !isHeatShown });

  function openSpots() {
    setAreSpotsShown(true);
    setIsHeatLatest(false);
  }

  function closeSpots() {
    setAreSpotsShown(false);
    setSelectedSpot(null);
  }

  function openHeat() {
    setIsHeatRequested(true);
    setIsHeatLatest(true);
    setSelectedSpot(null);
  }

  function closeHeat() {
    if (isHeatOnly) closeSpots();
    setIsHeatRequested(false);
  }

  function closeOverlays() {
    closeSpots();
    closeHeat();
  }

  return {
    closeOverlays,
    heat: {
      ...heat,
      isShown: isHeatShown,
      hasPanel: isHeatOnly || (isHeatRequested && (isHeatLatest || !areSpotsShown)),
      toggle: isHeatShown ? closeHeat : openHeat,
    },
    suggestions: {
      ...suggestions,
      isShown: areSpotsShown,
      toggle: areSpotsShown ? closeSpots : openSpots,
      selectedSpot: isHeatOnly ? null : selectedSpot,
      selectSpot: setSelectedSpot,
    },
  };
}
