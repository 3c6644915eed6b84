import { useState } from 'react';

import { useLeadHeat } from './useLeadHeat.js';
import { useSpotSuggestions } from './useSpotSuggestions.js';

/** Returns the Live map's `heat` and `suggestions`, each with its data, `isShown` and `toggle`. */
export function useMapOverlays({ scope, isPaused }) {
  const [isHeatRequested, setIsHeatRequested] = useState(false);
  const [areSpotsShown, setAreSpotsShown] = useState(false);
  const [selectedSpot, setSelectedSpot] = useState(null);
  const suggestions = useSpotSuggestions({ isEnabled: areSpotsShown });
  // Without place data, the heat layer is the only guide to where to prospect.
  const isHeatOnly = areSpotsShown && suggestions.arePlacesUnavailable;
  const isHeatShown = isHeatRequested || isHeatOnly;
  const heat = useLeadHeat({ scope, isPaused: isPaused || !isHeatShown });

  function closeSpots() {
    setAreSpotsShown(false);
    setSelectedSpot(null);
  }

  function toggleHeat() {
    if (isHeatOnly) closeSpots();
    setIsHeatRequested(!isHeatShown);
  }

  return {
    isHeatOnly,
    heat: { ...heat, isShown: isHeatShown, toggle: toggleHeat },
    suggestions: {
      ...suggestions,
      isShown: areSpotsShown,
      toggle: areSpotsShown ? closeSpots : () => setAreSpotsShown(true),
      selectedSpot,
      selectSpot: setSelectedSpot,
    },
  };
}
