// A figure's `change` from the previous period, which is null while that is unknown.

import AppText from '../ui/AppText.js';
import { formatChange } from './metrics.js';

export default function Change({ change, ...textProps }) {
  return (
    <AppText
      variant="footnote"
      weight="medium"
      color={change > 0 ? 'success' : 'textSecondary'}
      numberOfLines={1}
      {...textProps}
    >
      {change === null ? ' ' : formatChange(change)}
    </AppText>
  );
}
