import { FlashList } from '@shopify/flash-list';

// Live data adds rows at the top and reorders them, and a list must not scroll to follow one.
const POSITION_MAINTENANCE = { disabled: true };

export default function AppList(listProps) {
  return <FlashList maintainVisibleContentPosition={POSITION_MAINTENANCE} {...listProps} />;
}
