import { round } from 'es-toolkit/math/round';
import { getBatteryLevelAsync, isBatteryOptimizationEnabledAsync } from 'expo-battery';

export const battery = {
  async getLevel() {
    // The library returns -1 for an unknown level, and otherwise a single-precision fraction.
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : round(level, 2);
  },
  getIsOptimizationEnabled: () => isBatteryOptimizationEnabledAsync(),
};
